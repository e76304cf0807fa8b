import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/**
 * Removes the push entitlement, which local notifications do not need. Mods run in reverse order,
 * so app.json must list this plugin before expo-notifications and expo-widgets, which add it.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

export default withoutPushEntitlement;
