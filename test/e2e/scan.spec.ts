import { expect, test } from "@playwright/test";
import { chooseFile, findText, getFixturePath, openTab, pressButton } from "./pageActions";

test("a screenshot becomes a saved quote with its author and source", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Add");
  await chooseFile(page, "Photo", getFixturePath("public-01-social-post.jpg"));
  await pressButton(page, "Use this text");
  await pressButton(page, "Save");

  await expect(page.getByRole("link", { name: "Henry David Thoreau" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Walden" })).toBeVisible();
  await expect(findText(page, /^The mass of men lead lives of quiet desperation\.$/)).toBeVisible();
});

test("a camera picture leads to Scan Review", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Add");
  await pressButton(page, "Camera");
  await page.waitForFunction(
    () => document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await pressButton(page, "Take photo");

  await expect(page.getByRole("heading", { name: "Scan review" })).toBeVisible();
});
