import path from "node:path";
import type { FileChooser, Page } from "@playwright/test";

export function getFixturePath(name: string) {
  return path.join(module.path, "fixtures", name);
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first();
}

export function findField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return findButton(page, name).click();
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByRole("dialog").last().getByRole("button", { name }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export function searchLibrary(page: Page, text: string) {
  return page.getByRole("searchbox", { name: "Search", exact: true }).fill(text);
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser["setFiles"]>[0],
) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function createTextFile(name: string, text: string) {
  return { name, mimeType: "text/plain", buffer: Buffer.from(text) };
}

export async function runDevAction(page: Page, title: string) {
  await pressButton(page, "Dev menu");
  await pressButton(page, title);
  await page.getByRole("heading", { name: "Dev menu" }).waitFor({ state: "hidden" });
}

export async function setStandInState(page: Page, standIn: string, state: string) {
  await pressButton(page, "Dev menu");
  await page
    .getByRole("radiogroup", { name: standIn })
    .getByRole("radio", { name: state, exact: true })
    .click();
  await pressButton(page, "Close");
}

export async function openWithSamples(page: Page) {
  await page.goto("/");
  await runDevAction(page, "Load sample quotes");
}
