import { expect, type Page, test } from "@playwright/test";
import { chooseFile, openTab } from "./pageActions";

const TEXT = "Nothing can bring you peace but yourself.";

async function createTransparentImage(page: Page, textColor: string) {
  await page.setContent(`<p style="font: 36px serif; padding: 24px; color: ${textColor}">${TEXT}`);
  const buffer = await page.locator("p").screenshot({ omitBackground: true });
  return { name: "quote.png", mimeType: "image/png", buffer };
}

for (const textColor of ["black", "white"]) {
  test(`a scan finds ${textColor} text on a transparent background`, async ({ page }) => {
    const image = await createTransparentImage(page, textColor);
    await page.goto("/");
    await openTab(page, "Add");
    await chooseFile(page, "Photo", image);

    await expect(page.getByRole("textbox").first()).toHaveValue(TEXT);
  });
}
