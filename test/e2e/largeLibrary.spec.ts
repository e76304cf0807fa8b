import { expect, test } from "@playwright/test";
import { findField, findText, openTab, pressButton, runDevAction } from "./pageActions";

const MAX_MOUNTED_ROW_COUNT = 50;

test("Library stays virtualized while the editor covers it", async ({ page }) => {
  await page.goto("/");
  await runDevAction(page, "Load 20,000 quotes");
  await openTab(page, "Library");
  await findText(page, "20,000 quotes").waitFor();

  await openTab(page, "Add");
  await findField(page, "Quote").fill("Slow is smooth");
  await pressButton(page, "Save");
  await findText(page, "20,001 quotes").waitFor();

  expect(await page.getByLabel(/favorites$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
