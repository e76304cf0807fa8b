import { expect, type Page, test } from "@playwright/test";
import { chooseFile, createTextFile, findText, pressButton } from "./pageActions";

const ROWS = Array.from({ length: 20_000 }, (_, index) => `Quote ${index},Note ${index}`);

/** Collects the percentage that the progress bar shows in each frame. */
function recordProgress(page: Page) {
  return page.evaluateHandle(() => {
    const percentages = new Set<string>();
    function recordFrame() {
      const value = document.querySelector("[role=progressbar]")?.getAttribute("aria-valuenow");
      if (value) percentages.add(value);
      requestAnimationFrame(recordFrame);
    }
    recordFrame();
    return percentages;
  });
}

test("the progress bar moves while 20,000 rows are imported", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Import your collection");
  const file = createTextFile("quotes.csv", ["Quote,Note", ...ROWS].join("\n"));
  await chooseFile(page, "Choose a file", file);
  await findText(page, "In this file").waitFor();

  const percentages = await recordProgress(page);
  await pressButton(page, "Import 20,000 quotes");
  await findText(page, "Import summary").waitFor();

  expect(await percentages.evaluate(({ size }) => size)).toBeGreaterThan(2);
});
