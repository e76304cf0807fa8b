import {
  chooseFile,
  createTextFile,
  findText,
  openTab,
  openWithSamples,
  pressButton,
  runDevAction,
  setStandInState,
} from "../pageActions";
import type { Tour } from "./tour";

const SPREADSHEET = [
  "Quote,Author,Source,Tags,Note,Mood",
  "Forever is composed of nows.,Emily Dickinson,Poems,time,Read at dawn.",
  "Call me Ishmael.,Herman Melville,Moby-Dick,openings,",
  ",George Eliot,Middlemarch,,",
  `${"word ".repeat(1_100)},Herman Melville,Moby-Dick,,`,
].join("\n");

const visitSettings: Tour = async (page, inspectState) => {
  await openWithSamples(page);
  await openTab(page, "Settings");
  await inspectState("sync-on");
  await setStandInState(page, "Cloud", "Unavailable");
  await inspectState("sync-unavailable");
  await runDevAction(page, "Load overflow cases");
  await setStandInState(page, "Cloud", "Full");
  await inspectState("sync-full");
  await runDevAction(page, "Change the cloud account");
  await inspectState("account-question");
  await setStandInState(page, "Notifications", "Denied");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await findText(page, "About and privacy").scrollIntoViewIfNeeded();
  await inspectState("reminder-denied");
  await setStandInState(page, "Notifications", "Granted");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await page.getByRole("switch", { name: "App Lock" }).click();
  await inspectState("reminder-and-lock");
  await pressButton(page, "About and privacy");
  await inspectState("about");
  await setStandInState(page, "Unlock", "Fails");
  await runDevAction(page, "Relaunch");
  await findText(page, "Keepline is locked").waitFor();
  await inspectState("locked");
};

const visitImport: Tour = async (page, inspectState) => {
  await page.goto("/");
  await pressButton(page, "Import your collection");
  await pressButton(page, /^Kindle/);
  await inspectState("sources");
  await chooseFile(page, "Choose a file", createTextFile("notes.json", "{ broken"));
  await inspectState("unreadable");
  await chooseFile(page, "Choose another file", createTextFile("quotes.csv", SPREADSHEET));
  await inspectState("preview");
  await setStandInState(page, "Storage", "Full");
  await pressButton(page, "Import 2 quotes");
  await inspectState("interrupted");
  await setStandInState(page, "Storage", "Working");
  await pressButton(page, "Try again");
  await inspectState("summary");
};

export const SETTINGS_TOURS = { settings: visitSettings, import: visitImport };
