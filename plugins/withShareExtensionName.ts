import plist from "@expo/plist";
import { type ConfigPlugin, withFinalizedMod } from "expo/config-plugins";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const INFO_PLIST_PATH = "expo-sharing-extension/Info.plist";

/** Sets the iOS share extension's display name, by default "expo-sharing-extension", to the app's. */
const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    (modConfig) => {
      const filePath = join(modConfig.modRequest.platformProjectRoot, INFO_PLIST_PATH);
      const infoPlist = plist.parse(readFileSync(filePath, "utf8"));
      writeFileSync(filePath, plist.build({ ...infoPlist, CFBundleDisplayName: modConfig.name }));
      return modConfig;
    },
  ]);

export default withShareExtensionName;
