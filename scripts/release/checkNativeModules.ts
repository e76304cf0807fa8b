// Checks the syntax and autolinking of the local Expo modules, without a native SDK.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { resolveAndroidModules, resolveAppleModules } from "@/scripts/release/autolinking";
import { assertNoViolations, type Checks, runChecks } from "@/scripts/release/checks";
import { PROJECT_DIRECTORY } from "@/scripts/release/commands";
import { findSyntaxErrors } from "@/scripts/release/findSyntaxErrors";

type SourceFile = { path: string; language: "swift" | "kotlin"; text: string };

const MODULES_DIRECTORY = join(PROJECT_DIRECTORY, "modules");

// On Android, these and react-native-android-widget link duplicate WorkManager classes.
const IOS_ONLY_PACKAGES = ["expo-widgets", "@expo/ui"];

const androidModules = new Map(resolveAndroidModules().map((entry) => [entry.packageName, entry]));
const appleModules = new Map(resolveAppleModules().map((entry) => [entry.packageName, entry]));

function readSourceFiles(moduleName: string): SourceFile[] {
  const directory = join(MODULES_DIRECTORY, moduleName);
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(swift|kts?)$/.test(path))
    .map((path) => ({
      path: join("modules", moduleName, path),
      language: path.endsWith(".swift") ? "swift" : "kotlin",
      text: readFileSync(join(directory, path), "utf8"),
    }));
}

function hasClass(file: SourceFile, className: string): boolean {
  const packageName = /^package ([\w.]+)/m.exec(file.text)?.[1];
  return [...file.text.matchAll(/\bclass (\w+)/g)]
    .map(([, name]) => (file.language === "kotlin" ? `${packageName}.${name}` : name))
    .includes(className);
}

/** Autolinking copies `classNames` from expo-module.config.json without looking for the classes. */
function assertClassesDeclared(classNames: string[], files: SourceFile[]): void {
  assert.ok(
    classNames.length > 0,
    "Autolinking resolved no module class. Check expo-module.config.json and the podspec or build.gradle.",
  );
  const missingNames = classNames.filter((name) => !files.some((file) => hasClass(file, name)));
  assertNoViolations(missingNames, "expo-module.config.json names classes that no file declares:");
}

function createModuleChecks(moduleName: string): Checks {
  const configPath = join(MODULES_DIRECTORY, moduleName, "expo-module.config.json");
  const platforms: string[] = JSON.parse(readFileSync(configPath, "utf8")).platforms;
  const files = readSourceFiles(moduleName);
  const checks: Checks = {
    [`${moduleName}: Swift and Kotlin files parse (${files.length})`]: () => {
      const errors = files.flatMap(({ path, language, text }) =>
        findSyntaxErrors(language, text).map((error) => `${path}:${error}`),
      );
      assertNoViolations(errors, "Syntax errors:");
    },
  };
  if (platforms.includes("apple") || platforms.includes("ios")) {
    checks[`${moduleName}: autolinking resolves it on iOS`] = () => {
      const classes = appleModules.get(moduleName)?.modules ?? [];
      const classNames = classes.map((entry) => entry.class);
      assertClassesDeclared(classNames, files);
    };
  }
  if (platforms.includes("android")) {
    checks[`${moduleName}: autolinking resolves it on Android`] = () => {
      const projects = androidModules.get(moduleName)?.projects ?? [];
      const classNames = projects
        .flatMap(({ modules }) => modules)
        .map((entry) => entry.classifier);
      assertClassesDeclared(classNames, files);
    };
  }
  return checks;
}

async function checkNativeModules(): Promise<void> {
  for (const entry of readdirSync(MODULES_DIRECTORY, { withFileTypes: true })) {
    if (entry.isDirectory()) await runChecks(createModuleChecks(entry.name));
  }
  for (const packageName of IOS_ONLY_PACKAGES) {
    await runChecks({
      [`${packageName}: autolinking resolves it on iOS`]: () => {
        assert.ok(appleModules.has(packageName), "The iOS widget needs this package.");
      },
      [`${packageName}: autolinking omits it on Android`]: () => {
        assert.ok(
          !androidModules.has(packageName),
          "Add it to expo.autolinking.android.exclude in package.json.",
        );
      },
    });
  }
}

void checkNativeModules();
