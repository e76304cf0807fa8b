import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const FIREBASE_FLAGS = {
  firebase_analytics_collection_deactivated: "true",
  firebase_data_collection_default_enabled: "false",
  firebase_messaging_auto_init_enabled: "false",
};

/** Disables token registration and analytics in Firebase, which expo-notifications always links. */
const withoutFirebaseInitialization: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(FIREBASE_FLAGS)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });

export default withoutFirebaseInitialization;
