// Generates the iOS and Android projects in a temporary directory and checks their configuration.
import { cpSync, symlinkSync } from "node:fs";
import { join } from "node:path";

import { createAndroidChecks } from "@/scripts/release/androidChecks";
import { createAndroidPermissionChecks } from "@/scripts/release/androidPermissionChecks";
import { runChecks } from "@/scripts/release/checks";
import {
  createTemporaryDirectory,
  PROJECT_DIRECTORY,
  runExpoTool,
} from "@/scripts/release/commands";
import { createIosChecks } from "@/scripts/release/iosChecks";
import { createIosExtensionChecks } from "@/scripts/release/iosExtensionChecks";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];

/** Runs prebuild on a copy, because it replaces ios/ and android/ and may rewrite package.json. */
function generateNativeProjects(): string {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, input), join(directory, input), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, "node_modules"), join(directory, "node_modules"), "junction");
  runExpoTool("cli", ["prebuild", "--no-install"], directory);
  return directory;
}

const outputDirectory = generateNativeProjects();

void runChecks({
  ...createAndroidPermissionChecks(join(outputDirectory, "android")),
  ...createAndroidChecks(join(outputDirectory, "android")),
  ...createIosChecks(join(outputDirectory, "ios")),
  ...createIosExtensionChecks(join(outputDirectory, "ios")),
});
