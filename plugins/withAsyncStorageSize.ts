import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Sets the size limit of the Android AsyncStorage database, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
