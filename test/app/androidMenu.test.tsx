import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { listVisibleQuotes, oldestQuote, renderLibrary } from "@/test/app/library/libraryRecords";
import { getHeading, pressButton, runAction, type TestApp } from "@/test/harness";

let app: TestApp;

const queryMenuTitle = () => screen.queryByText("Sort and select", { includeHiddenElements: true });

beforeEach(async () => {
  app = await renderLibrary();
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await pressButton("Sort and select");
  platform.restore();
  expect(queryMenuTitle()).toBeOnTheScreen();
});

it("runs the pressed action", async () => {
  await pressButton("Oldest first");
  expect(listVisibleQuotes()[0]).toBe(oldestQuote);
});

it("closes after an action", async () => {
  await pressButton("Oldest first");
  expect(queryMenuTitle()).toBeNull();
});

it("closes on Android back", async () => {
  await runAction(() => fireEvent(getHeading("Sort and select"), "requestClose"));
  expect(queryMenuTitle()).toBeNull();
});

it("closes when a link opens another screen", async () => {
  await runAction(() => app.linkSource.openUrl(`keepline://quote/${oldestQuote.id}`));
  expect(queryMenuTitle()).toBeNull();
});
