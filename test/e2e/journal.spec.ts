import { expect, type Locator, type Page, test } from "@playwright/test";
import {
  findButton,
  findField,
  findText,
  openTab,
  openWithSamples,
  pressButton,
  pressDialogButton,
  runDevAction,
} from "./pageActions";

async function dragHorizontally(page: Page, target: Locator, distance: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test("a saved quote is in Library after a reload", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Add a quote");
  await findField(page, "Quote").fill("Slow is smooth");
  await pressButton(page, "Save");
  await findText(page, "Quote saved").waitFor();

  await page.reload();
  await openTab(page, "Library");

  await expect(findButton(page, /Slow is smooth/)).toBeVisible();
});

test("Paste splits the clipboard's text into its fields", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Add");
  await page.evaluate(() =>
    navigator.clipboard.writeText("“Simplify, simplify.” — Henry David Thoreau, Walden"),
  );
  await pressButton(page, "Paste");

  await expect(findField(page, "Quote")).toHaveValue("Simplify, simplify.");
  await expect(findField(page, "Source")).toHaveValue("Walden");
});

test("a left swipe on Today shows the next quote", async ({ page }) => {
  await openWithSamples(page);
  await dragHorizontally(page, findText(page, /^Saved /), -160);

  await expect(findButton(page, "Previous")).toBeEnabled();
});

test("a right swipe on a row favorites its quote without opening it", async ({ page }) => {
  await openWithSamples(page);
  await openTab(page, "Library");
  await dragHorizontally(page, findButton(page, /Slow is smooth/), 160);
  await page.getByRole("checkbox", { name: "Favorites" }).click();

  await expect(findButton(page, /Slow is smooth/)).toBeVisible();
});

test("a left swipe on a row asks before deleting", async ({ page }) => {
  await openWithSamples(page);
  await openTab(page, "Library");
  await dragHorizontally(page, findButton(page, /Slow is smooth/), -160);

  await expect(findText(page, "Delete this quote?")).toBeVisible();
});

test("Share image produces a PNG", async ({ page }) => {
  await openWithSamples(page);
  await pressButton(page, "Share");
  const download = page.waitForEvent("download");
  await pressButton(page, "Share image");

  const [firstChunk] = await (await (await download).createReadStream()).toArray();
  expect(firstChunk.subarray(1, 4).toString()).toBe("PNG");
});

test("Undo restores 20,000 deleted quotes", async ({ page }) => {
  await page.goto("/");
  await runDevAction(page, "Load 20,000 quotes");
  await openTab(page, "Library");
  await pressButton(page, "Sort and select");
  await pressButton(page, "Select quotes");
  await pressButton(page, "Select all");
  await pressButton(page, "Delete");
  await pressDialogButton(page, "Delete");
  await findText(page, "Your library is empty").waitFor();
  await pressButton(page, "Undo");

  await expect(findText(page, /^20,000 quotes$/)).toBeVisible();
});
