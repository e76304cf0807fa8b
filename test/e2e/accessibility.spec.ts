import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { SETTLE_DELAY_MS, TOURS } from "./tours/allTours";

for (const colorScheme of ["light", "dark"] as const) {
  for (const [tourName, runTour] of TOURS) {
    test(`the ${colorScheme} ${tourName} states have no serious axe violation`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await runTour(page, async (stateName) => {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .map(({ id, nodes }) => `${stateName}: ${id}: ${nodes[0].html}`);
        expect.soft(seriousViolations).toEqual([]);
      });
    });
  }
}
