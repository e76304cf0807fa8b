import { File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from "expo-sharing";
import { AppState } from "react-native";
import { incomingShares } from "@/services/platform/incomingShares";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-linking", () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock("expo-sharing", () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const TEXT_PAYLOAD: SharePayload = { shareType: "text", value: "Trust thyself." };
const URL_PAYLOAD: SharePayload = { shareType: "url", value: "https://example.com/essay" };
const TEXT_SHARE = { type: "text", text: "Trust thyself." };

const { takeShare, subscribe } = incomingShares;
const sharedFile = new File(Paths.document, "screenshot.png");

/** As on iOS, clearing the payloads also deletes the shared file. */
function receivePayloads(...payloads: SharePayload[]) {
  sharedFile.write("image bytes");
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    jest.mocked(getSharedPayloads).mockReturnValue([]);
    sharedFile.delete();
  });
}

describe("takeShare", () => {
  it("returns undefined when nothing was shared", async () => {
    receivePayloads();

    expect(await takeShare()).toBeUndefined();
  });

  it("returns a share to only one of two overlapping calls", async () => {
    receivePayloads(TEXT_PAYLOAD);

    expect(await Promise.all([takeShare(), takeShare()])).toEqual([TEXT_SHARE, undefined]);
  });

  it("prefers text to the link and image that accompany it", async () => {
    receivePayloads(URL_PAYLOAD, { shareType: "image", value: sharedFile.uri }, TEXT_PAYLOAD);

    expect(await takeShare()).toEqual(TEXT_SHARE);
  });

  it("joins several texts", async () => {
    receivePayloads(TEXT_PAYLOAD, { shareType: "text", value: "— Emerson" });

    expect(await takeShare()).toEqual({ type: "text", text: "Trust thyself.\n— Emerson" });
  });

  it("returns a link on its own as text", async () => {
    receivePayloads(URL_PAYLOAD);

    expect(await takeShare()).toEqual({ type: "text", text: URL_PAYLOAD.value });
  });

  it("ignores the blank caption of an image", async () => {
    receivePayloads(
      { shareType: "text", value: " " },
      { shareType: "image", value: sharedFile.uri },
    );

    expect(await takeShare()).toMatchObject({ type: "image" });
  });

  it("returns a copy of an image that outlives the payload", async () => {
    receivePayloads({ shareType: "image", value: sharedFile.uri });

    const { uri } = (await takeShare()) as { uri: string };

    expect(await new File(uri).text()).toBe("image bytes");
  });

  it("rejects an image with a remote URI", async () => {
    receivePayloads({ shareType: "image", value: "https://example.com/quote.png" });

    await expect(takeShare()).rejects.toThrow("file or content scheme");
  });

  it("rejects only once for an unreadable image", async () => {
    receivePayloads({ shareType: "image", value: new File(Paths.document, "missing.png").uri });

    await expect(takeShare()).rejects.toThrow();
    expect(await takeShare()).toBeUndefined();
  });
});

describe("subscribe", () => {
  const addUrlListener = jest.mocked(Linking.addEventListener);
  const addStateListener = jest.mocked(AppState.addEventListener);
  const listener = jest.fn();

  beforeEach(() => jest.clearAllMocks());

  it("calls the listener when a URL opens the app", () => {
    subscribe(listener);
    const [[, emitUrl]] = addUrlListener.mock.calls;

    emitUrl({ url: "keepline://expo-sharing" });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("calls the listener only for a change to the active state", () => {
    subscribe(listener);
    const [[, emitState]] = addStateListener.mock.calls;

    emitState("background");
    emitState("active");

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("removes both subscriptions on unsubscribe", () => {
    const unsubscribe = subscribe(listener);

    unsubscribe();

    expect(addUrlListener.mock.results[0].value.remove).toHaveBeenCalled();
    expect(addStateListener.mock.results[0].value.remove).toHaveBeenCalled();
  });
});
