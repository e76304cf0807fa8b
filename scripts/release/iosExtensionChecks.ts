import { IOSConfig } from "expo/config-plugins";
import assert from "node:assert/strict";
import { dirname, join } from "node:path";

import { expo as appConfig } from "@/app.json";
import { assertFileContains, assertNoViolations, type Checks } from "@/scripts/release/checks";
import { readPlist } from "@/scripts/release/readPlist";

const WIDGET_TARGET = "ExpoWidgetsTarget";
const SHARE_TARGET = "expo-sharing-extension";
const EXTENSION_TARGETS = [WIDGET_TARGET, SHARE_TARGET];

export function createIosExtensionChecks(iosDirectory: string): Checks {
  const { bundleIdentifier } = appConfig.ios;
  const projectDirectory = dirname(iosDirectory);

  function hasPrivacyManifest(targetName: string): boolean {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    const resourcesPhases = project.hash.project.objects.PBXResourcesBuildPhase;
    return target.buildPhases
      .flatMap((phase: { value: string }) => resourcesPhases[phase.value]?.files ?? [])
      .some((file: { comment: string }) => file.comment.startsWith("PrivacyInfo.xcprivacy"));
  }

  return {
    "iOS: the widget and share targets extend the app's bundle identifier": () => {
      for (const targetName of EXTENSION_TARGETS) {
        const identifier = IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(
          projectDirectory,
          { targetName },
        );
        assert.ok(
          identifier?.startsWith(`${bundleIdentifier}.`),
          `${targetName} has the identifier "${identifier}"; expected "${bundleIdentifier}.*".`,
        );
      }
    },

    "iOS: both extensions are in the app group": () => {
      for (const targetName of EXTENSION_TARGETS) {
        assert.deepEqual(readPlist(join(iosDirectory, targetName, `${targetName}.entitlements`)), {
          "com.apple.security.application-groups": [`group.${bundleIdentifier}`],
        });
      }
    },

    "iOS: both extensions bundle the privacy manifest": () => {
      const targetNames = EXTENSION_TARGETS.filter((targetName) => !hasPrivacyManifest(targetName));
      assertNoViolations(targetNames, "Targets without PrivacyInfo.xcprivacy:");
    },

    "iOS: QuoteWidget is small, medium, large and rectangular on the lock screen": () => {
      assertFileContains(
        join(iosDirectory, WIDGET_TARGET, "QuoteWidget.swift"),
        ".supportedFamilies([.systemSmall, .systemMedium, .systemLarge, .accessoryRectangular])",
      );
    },

    "iOS: the share extension accepts text, one link and one image": () => {
      const { NSExtension } = readPlist(join(iosDirectory, SHARE_TARGET, "Info.plist"));
      assert.deepEqual((NSExtension as Record<string, unknown>).NSExtensionAttributes, {
        NSExtensionActivationRule: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 1,
        },
      });
    },

    "iOS: the share extension has the app's name": () => {
      const { CFBundleDisplayName } = readPlist(join(iosDirectory, SHARE_TARGET, "Info.plist"));
      assert.equal(CFBundleDisplayName, "Keepline");
    },
  };
}
