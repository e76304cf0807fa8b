import assert from "node:assert/strict";
import { join } from "node:path";

import { expo as appConfig } from "@/app.json";
import { assertFileContains, assertNoViolations, type Checks } from "@/scripts/release/checks";
import { readPlist } from "@/scripts/release/readPlist";

const RELEASE_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const DEBUG_USAGE_KEY = "NSLocalNetworkUsageDescription";

export function createIosChecks(iosDirectory: string): Checks {
  const { bundleIdentifier } = appConfig.ios;
  const projectPath = join(iosDirectory, "Keepline.xcodeproj/project.pbxproj");
  const privacyManifestPath = join(iosDirectory, "Keepline/PrivacyInfo.xcprivacy");
  const infoPlist = readPlist(join(iosDirectory, "Keepline/Info.plist"));

  return {
    "iOS: the bundle identifier is ios.bundleIdentifier": () => {
      assertFileContains(projectPath, `PRODUCT_BUNDLE_IDENTIFIER = "${bundleIdentifier}";`);
    },

    "iOS: keepline:// links open the app": () => {
      assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"keepline"/);
    },

    "iOS: iPhone and iPad support all four orientations": () => {
      const expected = ["Portrait", "PortraitUpsideDown", "LandscapeLeft", "LandscapeRight"].map(
        (orientation) => `UIInterfaceOrientation${orientation}`,
      );
      assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, expected);
      assert.deepEqual(infoPlist["UISupportedInterfaceOrientations~ipad"], expected);
    },

    "iOS: the appearance follows the system": () => {
      assert.equal(infoPlist.UIUserInterfaceStyle, "Automatic");
    },

    "iOS: device backups include AsyncStorage": () => {
      assert.equal(
        infoPlist.RCTAsyncStorageExcludeFromBackup,
        false,
        "ios.infoPlist.RCTAsyncStorageExcludeFromBackup must be false.",
      );
    },

    "iOS: the entitlements are CloudKit and the app group, without push": () => {
      assert.deepEqual(readPlist(join(iosDirectory, "Keepline/Keepline.entitlements")), {
        "com.apple.developer.icloud-container-identifiers": [`iCloud.${bundleIdentifier}`],
        "com.apple.developer.icloud-services": ["CloudKit"],
        "com.apple.security.application-groups": [`group.${bundleIdentifier}`],
      });
    },

    "iOS: no background mode or Live Activity is declared": () => {
      const keys = ["UIBackgroundModes", "NSSupportsLiveActivities"].filter(
        (key) => key in infoPlist,
      );
      assertNoViolations(keys, "Unexpected keys in Info.plist:");
    },

    "iOS: only the required usage strings are present": () => {
      const keys = Object.keys(infoPlist).filter(
        (key) => key.endsWith("UsageDescription") && key !== DEBUG_USAGE_KEY,
      );
      assert.deepEqual(keys.sort(), RELEASE_USAGE_KEYS);
    },

    "iOS: no usage string is a library's default": () => {
      const keys = RELEASE_USAGE_KEYS.filter(
        (key) => !String(infoPlist[key]).startsWith("Keepline"),
      );
      assertNoViolations(keys, 'Usage strings that do not start with "Keepline":');
    },

    "iOS: release builds strip expo-dev-client's local network string": () => {
      assertFileContains(projectPath, "Strip Local Network Keys for Release");
      // The build phase deletes the string only while it has the default text.
      assert.match(String(infoPlist[DEBUG_USAGE_KEY]), /Expo Dev Launcher/);
    },

    "iOS: the privacy manifest declares no tracking and no collected data": () => {
      const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = readPlist(privacyManifestPath);
      assert.deepEqual(
        { NSPrivacyTracking, NSPrivacyCollectedDataTypes },
        { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
      );
    },

    "iOS: the privacy manifest lists the required-reason APIs": () => {
      assertFileContains(
        privacyManifestPath,
        "UserDefaults",
        "FileTimestamp",
        "SystemBootTime",
        "DiskSpace",
      );
    },

    "iOS: the barcode scanner is not linked": () => {
      assertFileContains(
        join(iosDirectory, "Podfile.properties.json"),
        '"expo.camera.barcode-scanner-enabled": "false"',
      );
    },

    "iOS: the icon and the splash screen have dark variants": () => {
      const assets = [
        "AppIcon.appiconset",
        "SplashScreenLogo.imageset",
        "SplashScreenBackground.colorset",
      ];
      for (const asset of assets) {
        assertFileContains(
          join(iosDirectory, "Keepline/Images.xcassets", asset, "Contents.json"),
          '"value": "dark"',
        );
      }
    },
  };
}
