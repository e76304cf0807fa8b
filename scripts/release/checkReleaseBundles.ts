// Exports the release entry point for both platforms and checks which files each bundle holds.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { assertNoViolations, type Checks, runChecks } from "@/scripts/release/checks";
import { createTemporaryDirectory, runExpoTool } from "@/scripts/release/commands";

type Platform = "ios" | "android";

// Source map paths start with "/" at the project root.
const ENTRY_POINT = "/index.ts";
const DEVELOPMENT_PATH = /^\/(dev|test|scripts)\//;

function exportBundles(): string {
  const outputDirectory = createTemporaryDirectory();
  const options = ["-p", "ios", "-p", "android", "--source-maps", "--output-dir", outputDirectory];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") options.push("--no-bytecode");
  runExpoTool("cli", ["export", ...options]);
  return outputDirectory;
}

function readBundleSources(outputDirectory: string, platform: Platform): string[] {
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, "metadata.json"), "utf8"));
  const sourceMapPath = join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
  return JSON.parse(readFileSync(sourceMapPath, "utf8")).sources;
}

function createBundleChecks(outputDirectory: string, platform: Platform): Checks {
  const sources = readBundleSources(outputDirectory, platform);
  return {
    [`${platform}: the bundle is built from the release entry point`]: () => {
      assert.ok(
        sources.includes(ENTRY_POINT),
        `The source map does not list "${ENTRY_POINT}". Check "main" in package.json.`,
      );
    },
    [`${platform}: none of ${sources.length} source files is from dev/, test/ or scripts/`]: () => {
      const developmentSources = sources.filter((source) => DEVELOPMENT_PATH.test(source));
      assertNoViolations(developmentSources, "Release code imports:");
    },
  };
}

const bundlesDirectory = exportBundles();

void runChecks({
  ...createBundleChecks(bundlesDirectory, "ios"),
  ...createBundleChecks(bundlesDirectory, "android"),
});
