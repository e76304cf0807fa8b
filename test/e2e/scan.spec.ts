import { expect, type Locator, test } from "@playwright/test";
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

test.describe("a photographed book page", () => {
  const getRect = (locator: Locator): Promise<DOMRect> =>
    locator.evaluate((element) => element.getBoundingClientRect().toJSON());

  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await openTab(page, "Add");
    await chooseFile(page, "Photo", getFixturePath("public-29-book-page.jpg"));
    await findText(page, "Use this text").waitFor();
  });

  test("opens with the selected lines filling the width", async ({ page }) => {
    const lines = await page.getByRole("checkbox", { checked: true }).all();
    const rects = await Promise.all(lines.map(getRect));
    // The image's viewport spans 20 to 370 points. Each edge is within 5 points of these.
    expect(Math.min(...rects.map(({ left }) => left))).toBeCloseTo(33, -1);
    expect(Math.max(...rects.map(({ right }) => right))).toBeCloseTo(357, -1);
  });

  // The edges of the printed lines in the fixture, as fractions of its size.
  for (const { name, ...expected } of [
    { name: "Trust thyself", left: 0.231, right: 0.804, top: 0.147, bottom: 0.174 },
    { name: "triumph of principles", left: 0.195, right: 0.501, top: 0.723, bottom: 0.747 },
  ]) {
    test(`has a box over the printed line "${name}"`, async ({ page }) => {
      const image = await getRect(page.getByRole("img", { name: "Scanned image" }));
      const box = await getRect(page.getByRole("checkbox", { name }));
      // Within 5 points, which includes the box's padding.
      expect(box.left).toBeCloseTo(image.left + expected.left * image.width, -1);
      expect(box.right).toBeCloseTo(image.left + expected.right * image.width, -1);
      expect(box.top).toBeCloseTo(image.top + expected.top * image.height, -1);
      expect(box.bottom).toBeCloseTo(image.top + expected.bottom * image.height, -1);
    });
  }
});
