import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins";

type ThemeColors = { primary: string; surface: string; background: string };

// Alerts read the AppCompat attributes; the date and time pickers read the `android:` ones.
const THEME_ATTRIBUTES: Record<string, keyof ThemeColors> = {
  colorAccent: "primary",
  colorBackgroundFloating: "surface",
  "android:colorAccent": "primary",
  "android:colorBackgroundFloating": "surface",
  "android:windowBackground": "background",
};

function assignColors(resources: AndroidConfig.Resources.ResourceXML, colors: ThemeColors): void {
  for (const [token, value] of Object.entries(colors)) {
    AndroidConfig.Colors.assignColorValue(resources, { name: `theme_${token}`, value });
  }
}

/** Applies the app's palette to Android's dialogs, pickers, text cursor and window background. */
const withAndroidThemeColors: ConfigPlugin<{ light: ThemeColors; dark: ThemeColors }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, (modConfig) => {
    assignColors(modConfig.modResults, light);
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    assignColors(modConfig.modResults, dark);
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    for (const [name, token] of Object.entries(THEME_ATTRIBUTES)) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name,
        value: `@color/theme_${token}`,
      });
    }
    return modConfig;
  });
};

export default withAndroidThemeColors;
