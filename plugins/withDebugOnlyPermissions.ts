import { type ConfigPlugin, withDangerousMod, XML } from "expo/config-plugins";
import { join } from "node:path";

const RELEASE_MANIFEST_PATH = "app/src/release/AndroidManifest.xml";

/**
 * Removes `permissions` from Android release builds. `android.blockedPermissions` would also remove
 * them from debug builds, which need INTERNET to reach Metro.
 */
const withDebugOnlyPermissions: ConfigPlugin<{ permissions: string[] }> = (
  config,
  { permissions },
) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const manifest = {
        $: {
          "xmlns:android": "http://schemas.android.com/apk/res/android",
          "xmlns:tools": "http://schemas.android.com/tools",
        },
        "uses-permission": permissions.map((name) => ({
          $: { "android:name": name, "tools:node": "remove" },
        })),
      };
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, RELEASE_MANIFEST_PATH),
        xml: { manifest },
      });
      return modConfig;
    },
  ]);

export default withDebugOnlyPermissions;
