import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const CAMERA_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

/** Keeps the app installable without a rear camera, which the CAMERA permission implies. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest["uses-feature"] ?? []).filter(
      (feature) => !CAMERA_FEATURES.includes(feature.$["android:name"]),
    );
    const cameraFeatures = CAMERA_FEATURES.map((name) => ({
      $: { "android:name": name, "android:required": "false" as const },
    }));
    manifest["uses-feature"] = [...otherFeatures, ...cameraFeatures];
    return modConfig;
  });

export default withOptionalCamera;
