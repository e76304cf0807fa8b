import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const PORT = Number(process.env.PORT ?? 8090);
const PHONE = { width: 390, height: 844 };
const SCREENSHOT_SIZES = {
  "320": { width: 320, height: 640 },
  "390": PHONE,
  "390-large-text": PHONE,
  "844-landscape": { width: 844, height: 390 },
  "820": { width: 820, height: 1180 },
  "1180": { width: 1180, height: 820 },
};

/** Returns undefined when PATH has no Chromium; Playwright then uses its own download. */
function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  return ["chromium", "chromium-browser", "google-chrome"]
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath));
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: PHONE,
    actionTimeout: 30_000,
    permissions: ["camera", "clipboard-read", "clipboard-write"],
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  webServer: {
    command: `npm run build:dev && npx expo serve dev/dist --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    ...Object.entries(SCREENSHOT_SIZES).flatMap(([sizeName, viewport]) =>
      (["light", "dark"] as const).map((colorScheme) => ({
        name: `screenshots/${sizeName}-${colorScheme}`,
        testDir: "test/screenshots",
        use: { viewport, colorScheme },
      })),
    ),
  ],
});
