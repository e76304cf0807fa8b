import { type AndroidManifest, XML } from "expo/config-plugins";
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { listAndroidLibraryDirectories } from "@/scripts/release/autolinking";
import { assertFileContains, assertNoViolations, type Checks } from "@/scripts/release/checks";

type Permission = { name: string; isRemoved: boolean; manifestPath: string };
type BuildType = "debug" | "release";

// An allowlist, so that any permission from a new dependency fails until someone reviews it.
const RELEASE_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
];

async function readManifestPermissions(manifestPath: string): Promise<Permission[]> {
  // readAndroidManifestAsync would reject `<manifest />`, which is valid in a library.
  const { manifest } = (await XML.readXMLAsync({ path: manifestPath })) as AndroidManifest;
  const elements = [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ];
  return elements.map(({ $: attributes }) => ({
    name: attributes["android:name"],
    isRemoved: attributes["tools:node"] === "remove",
    manifestPath,
  }));
}

async function readProjectPermissions(
  directories: string[],
  buildType: BuildType,
): Promise<Permission[]> {
  const manifestPaths = directories
    .flatMap((directory) => [join(directory, "src/main"), join(directory, "src", buildType)])
    .map((sourceSet) => join(sourceSet, "AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
  return (await Promise.all(manifestPaths.map(readManifestPermissions))).flat();
}

export function createAndroidPermissionChecks(androidDirectory: string): Checks {
  const libraryDirectories = listAndroidLibraryDirectories();

  /** Returns what the app and its libraries request, less what the app's manifests remove. */
  async function mergePermissions(buildType: BuildType): Promise<Permission[]> {
    const appPermissions = await readProjectPermissions([join(androidDirectory, "app")], buildType);
    const libraryPermissions = await readProjectPermissions(libraryDirectories, buildType);
    const removedNames = appPermissions
      .filter(({ isRemoved }) => isRemoved)
      .map(({ name }) => name);
    return [...appPermissions, ...libraryPermissions].filter(
      ({ name, isRemoved }) => !isRemoved && !removedNames.includes(name),
    );
  }

  return {
    "Android: the release build and its libraries request only allowed permissions": async () => {
      const violations = (await mergePermissions("release"))
        .filter(({ name }) => !RELEASE_PERMISSIONS.includes(name))
        .map(({ name, manifestPath }) => `${name} from ${manifestPath}`);
      assertNoViolations(violations, "Not in RELEASE_PERMISSIONS and not removed in app.json:");
    },

    "Android: the debug build keeps INTERNET for Metro": async () => {
      const names = (await mergePermissions("debug")).map(({ name }) => name);
      assert.ok(
        names.includes("android.permission.INTERNET"),
        "INTERNET belongs in withDebugOnlyPermissions, not in android.blockedPermissions.",
      );
    },

    // Gradle downloads these libraries, so their manifests are not in node_modules.
    "Android: the push, referrer and advertising permissions of Google's libraries are removed":
      () => {
        assertFileContains(
          join(androidDirectory, "app/src/main/AndroidManifest.xml"),
          'c2dm.permission.RECEIVE" tools:node="remove"',
          'permission.BIND_GET_INSTALL_REFERRER_SERVICE" tools:node="remove"',
          'permission.AD_ID" tools:node="remove"',
        );
      },
  };
}
