import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const SERVICE_NAME = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/** Removes the service that locates ML Kit's metrics backend, so that its events are dropped. */
const withoutMetricsTransport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    const attributes = { "android:name": SERVICE_NAME, "tools:node": "remove" };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });

export default withoutMetricsTransport;
