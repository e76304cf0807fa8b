import { EventEmitter } from "node:events";
import { linkSource } from "@/services/platform/linkSource";

const QUOTE_URL = "keepline://quote/1";
const mockEmitter = new EventEmitter();
let mockLastUrl: string | null = null;
let mockLastResponse: object | null = null;

function mockAddListener(eventName: string, listener: () => void) {
  mockEmitter.on(eventName, listener);
  return { remove: () => mockEmitter.off(eventName, listener) };
}

jest.mock("expo-linking", () => ({
  addEventListener: (eventName, listener) => mockAddListener(eventName, listener),
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
}));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: (listener) => mockAddListener("response", listener),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

function openUrl(url: string) {
  mockLastUrl = url;
  mockEmitter.emit("url", { url });
}

function tapNotification(url: string | undefined) {
  mockLastResponse = { notification: { request: { content: { data: { url } } } } };
  mockEmitter.emit("response");
}

function recordUrls() {
  const urls: string[] = [];
  return { urls, unsubscribe: linkSource.subscribe((url) => urls.push(url)) };
}

beforeEach(() => {
  mockEmitter.removeAllListeners();
  mockLastUrl = null;
  mockLastResponse = null;
});

describe.each([
  ["an opened URL", openUrl],
  ["a tapped notification", tapNotification],
])("%s", (_description, emitUrl) => {
  it("is delivered on a cold start", () => {
    emitUrl(QUOTE_URL);
    expect(recordUrls().urls).toEqual([QUOTE_URL]);
  });

  it("is delivered each time on a warm start", () => {
    const { urls } = recordUrls();
    emitUrl(QUOTE_URL);
    emitUrl(QUOTE_URL);
    expect(urls).toEqual([QUOTE_URL, QUOTE_URL]);
  });

  it("is not delivered again to a later subscriber", () => {
    emitUrl(QUOTE_URL);
    recordUrls().unsubscribe();
    expect(recordUrls().urls).toEqual([]);
  });

  it("is not delivered after unsubscribing", () => {
    const { urls, unsubscribe } = recordUrls();
    unsubscribe();
    emitUrl(QUOTE_URL);
    expect(urls).toEqual([]);
  });
});

it("delivers the launch notification once when its event arrives after the subscription", () => {
  tapNotification(QUOTE_URL);
  const { urls } = recordUrls();
  mockEmitter.emit("response");
  expect(urls).toEqual([QUOTE_URL]);
});

it("ignores a notification without a url", () => {
  tapNotification(undefined);
  expect(recordUrls().urls).toEqual([]);
});
