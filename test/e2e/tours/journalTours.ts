import {
  findField,
  findText,
  openTab,
  openWithSamples,
  pressButton,
  pressDialogButton,
  runDevAction,
  searchLibrary,
  setStandInState,
} from "../pageActions";
import type { Tour } from "./tour";

const visitEmptyStates: Tour = async (page, inspectState) => {
  await page.goto("/");
  await findText(page, "No quotes yet").waitFor();
  await inspectState("today");
  await openTab(page, "Library");
  await inspectState("library");
  await openTab(page, "Settings");
  await pressButton(page, "Tags");
  await inspectState("tags");
  await pressButton(page, "Back");
  await pressButton(page, "Recently deleted");
  await inspectState("recently-deleted");
  await runDevAction(page, "Relaunch with a read failure");
  await findText(page, "Retry").waitFor();
  await inspectState("recovery");
};

const visitLibrary: Tour = async (page, inspectState) => {
  await openWithSamples(page);
  await pressButton(page, "Next");
  await inspectState("today");
  await openTab(page, "Library");
  await inspectState("list");
  for (const [name, text] of Object.entries({
    search: "light",
    "close-matches": "delibrately woods",
    "no-matches": "zzzz",
  })) {
    await searchLibrary(page, text);
    await inspectState(name);
  }
  await pressButton(page, "Clear filters");
  await pressButton(page, "Tags");
  await page.getByRole("checkbox", { name: /^attention/ }).click();
  await inspectState("tag-filter");
  await pressButton(page, "Done");
  await pressButton(page, "Sort and select");
  await inspectState("sort-menu");
  await pressButton(page, "Select quotes");
  await pressButton(page, "Select all");
  await inspectState("selection");
  await pressButton(page, "Delete");
  await inspectState("delete-question");
  await pressDialogButton(page, "Delete");
  await pressButton(page, "Clear filters");
  await inspectState("undo");
  await pressButton(page, "All reflections");
  await inspectState("reflections");
  await pressButton(page, "Back");
  await openTab(page, "Settings");
  await pressButton(page, "Recently deleted");
  await inspectState("recently-deleted");
  await pressButton(page, "Back");
  await pressButton(page, "Tags");
  await inspectState("tags");
  await pressButton(page, /^courage/);
  await pressButton(page, "Rename");
  await inspectState("rename-tag");
};

const visitQuoteDetail: Tour = async (page, inspectState) => {
  await openWithSamples(page);
  await openTab(page, "Library");
  await pressButton(page, /I went to the woods/);
  await inspectState("reflections");
  await pressButton(page, "Generate themes");
  await pressButton(page, "Summarise reflections");
  await findText(page, "Similar quotes").evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await inspectState("interpretations");
  await setStandInState(page, "Model", "Failing");
  await pressButton(page, "Generate themes");
  await inspectState("generation-failure");
  await pressButton(page, "Add reflection");
  await findField(page, "Reflection").fill("Read this again on the train, and it had changed.");
  await inspectState("new-reflection");
  await pressButton(page, /^Date/);
  await inspectState("date-picker");
  await pressButton(page, "Confirm");
  await pressButton(page, "Save");
  await pressButton(page, "Share");
  for (const name of ["Paper", "Sky", "Night"]) {
    await page.getByRole("radio", { name }).click();
    await inspectState(`share-${name.toLowerCase()}`);
  }
  await pressButton(page, "Cancel");
  await runDevAction(page, "Open a link to an unknown quote");
  await inspectState("unknown-link");
};

const visitOverflowCases: Tour = async (page, inspectState) => {
  await page.goto("/");
  await runDevAction(page, "Load overflow cases");
  // The chain shows each quote once.
  await page.getByRole("radio", { name: "Similar Chain" }).click();
  for (let cardNumber = 1; cardNumber <= 7; cardNumber++) {
    await inspectState(`today-${cardNumber}`);
    await pressButton(page, "Next");
  }
  await openTab(page, "Library");
  await inspectState("library");
  await searchLibrary(page, "Deleted quote");
  await pressButton(page, /Deleted quote/);
  await inspectState("deleted-quote");
  await page.reload();
  await openTab(page, "Library");
  await pressButton(page, "All reflections");
  await inspectState("reflections");
};

export const JOURNAL_TOURS = {
  empty: visitEmptyStates,
  library: visitLibrary,
  detail: visitQuoteDetail,
  overflow: visitOverflowCases,
};
