import { within } from "@testing-library/react-native";
import { middleQuote, renderLibrary } from "@/test/app/library/libraryRecords";
import { getButton, getSwitch, getTab, openTab, renderApp } from "@/test/harness";

it("labels a switch with the prop that the native switch reads", async () => {
  await renderApp();
  await openTab("Settings");
  expect(getSwitch("App Lock")).toHaveProp("accessibilityLabel", "App Lock");
});

it("marks only the open tab as selected", async () => {
  await renderLibrary();
  expect(getTab("Library")).toBeSelected();
  expect(getTab("Today")).not.toBeSelected();
});

it("reads a row's date and reflection count as part of the row", async () => {
  await renderLibrary();
  const row = within(getButton(middleQuote.text));
  expect(row.getByLabelText("2 December 2026")).not.toHaveProp("accessible", true);
  expect(row.getByLabelText("1 reflection")).not.toHaveProp("accessible", true);
});
