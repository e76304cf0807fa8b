import { type ConfigPlugin, withInfoPlist } from "expo/config-plugins";

/**
 * Removes the Live Activities declaration, since the app starts none. Mods run in reverse order,
 * so app.json must list this plugin before expo-widgets, which adds it.
 */
const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

export default withoutLiveActivities;
