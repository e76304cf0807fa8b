import { type Page, test } from "@playwright/test";
import { SETTLE_DELAY_MS, TOURS } from "../e2e/tours/allTours";

const HIDDEN_DEV_MENU_STYLE = '[aria-label="Dev menu"] { display: none !important; }';

/** Imitates a 200% text size. A phone limits the scale in bars and badges; this does not. */
function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    for (const { style } of document.querySelectorAll<HTMLElement>(
      '[style*="font-size"]:not([aria-hidden])',
    )) {
      for (const property of ["font-size", "line-height"]) {
        const value = style.getPropertyValue(property);
        if (value && !style.getPropertyPriority(property))
          style.setProperty(property, `calc(2 * ${value})`, "important");
      }
    }
  });
}

for (const [tourName, runTour] of TOURS) {
  test(`captures the ${tourName} states`, async ({ page }, { project }) => {
    await runTour(page, async (stateName) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (project.name.includes("large-text")) {
        await doubleTextSize(page);
        await page.waitForTimeout(SETTLE_DELAY_MS);
      }
      await page.screenshot({
        path: `${project.name}/${tourName}-${stateName}.png`,
        style: HIDDEN_DEV_MENU_STYLE,
      });
    });
  });
}
