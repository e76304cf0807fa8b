import {
  chooseFile,
  findField,
  findText,
  getFixturePath,
  openTab,
  openWithSamples,
  pressButton,
  setStandInState,
} from "../pageActions";
import type { Tour } from "./tour";

const visitEditor: Tour = async (page, inspectState) => {
  await openWithSamples(page);
  await openTab(page, "Add");
  await inspectState("new");
  await pressButton(page, "Save");
  await inspectState("empty-error");
  await findField(page, "Quote").fill("It is never too late to give up our prejudices.");
  await findField(page, "Author").fill("Henry");
  await inspectState("author-suggestions");
  await pressButton(page, "Use Henry David Thoreau");
  await findField(page, "Tags").fill("kindness,c");
  await inspectState("tag-suggestions");
  await setStandInState(page, "Storage", "Full");
  await pressButton(page, "Save");
  await inspectState("save-failure");
  await pressButton(page, "Cancel");
  await inspectState("discard-question");
};

const visitScan: Tour = async (page, inspectState) => {
  await page.goto("/");
  await openTab(page, "Add");
  await pressButton(page, "Camera");
  await inspectState("camera");
  await chooseFile(page, "Choose a photo", getFixturePath("public-29-book-page.jpg"));
  await inspectState("reading");
  await findText(page, "Use this text").waitFor();
  await inspectState("book-page");
  await chooseFile(page, "Choose another photo", getFixturePath("public-01-social-post.jpg"));
  await findField(page, "Author").waitFor();
  await inspectState("screenshot");
  await pressButton(page, "Cancel");
  await chooseFile(page, "Photo", getFixturePath("public-53-no-text.jpg"));
  await findText(page, "No text found").waitFor();
  await inspectState("no-text");
  await chooseFile(page, "Try again", {
    name: "broken.png",
    mimeType: "image/png",
    buffer: Buffer.from("not an image"),
  });
  await findText(page, "Couldn’t read this image").waitFor();
  await inspectState("unreadable");
  await pressButton(page, "Type it");
  await setStandInState(page, "Camera", "Denied");
  await pressButton(page, "Camera");
  await inspectState("camera-denied");
};

export const CAPTURE_TOURS = { editor: visitEditor, scan: visitScan };
