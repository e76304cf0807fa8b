import { existsSync } from "node:fs";
import { join } from "node:path";

import { expo as appConfig } from "@/app.json";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palettes";
import { assertFileContains, assertNoViolations, type Checks } from "@/scripts/release/checks";

export function createAndroidChecks(androidDirectory: string): Checks {
  const mainDirectory = join(androidDirectory, "app/src/main");
  const manifestPath = join(mainDirectory, "AndroidManifest.xml");
  const propertiesPath = join(androidDirectory, "gradle.properties");
  const packagePath = join("java", ...appConfig.android.package.split("."));

  function assertFilesExist(...filePaths: string[]): void {
    const missingPaths = filePaths.filter((filePath) => !existsSync(join(mainDirectory, filePath)));
    assertNoViolations(missingPaths, "Missing from android/app/src/main:");
  }

  function assertColors(valuesDirectory: string, palette: Palette): void {
    assertFileContains(
      join(mainDirectory, "res", valuesDirectory, "colors.xml"),
      `"theme_primary">${palette.primary}<`,
      `"theme_surface">${palette.surface}<`,
      `"theme_background">${palette.background}<`,
      `"splashscreen_background">${palette.background}<`,
    );
  }

  return {
    "Android: the application id is android.package": () => {
      assertFileContains(
        join(androidDirectory, "app/build.gradle"),
        `applicationId '${appConfig.android.package}'`,
      );
    },

    "Android: keepline:// links open the app": () => {
      assertFileContains(manifestPath, 'android:scheme="keepline"');
    },

    "Android: the orientation is not locked": () => {
      assertFileContains(manifestPath, 'android:screenOrientation="unspecified"');
    },

    "Android: AsyncStorage holds up to 512 MB": () => {
      assertFileContains(propertiesPath, "AsyncStorage_db_size_in_MB=512");
    },

    "Android: Auto Backup is on": () => {
      assertFileContains(manifestPath, 'android:allowBackup="true"');
    },

    "Android: ML Kit's metrics transport is removed": () => {
      assertFileContains(manifestPath, 'TransportBackendDiscovery" tools:node="remove"');
    },

    "Android: Firebase auto-initialization and analytics are off": () => {
      assertFileContains(
        manifestPath,
        '"firebase_analytics_collection_deactivated" android:value="true"',
        '"firebase_data_collection_default_enabled" android:value="false"',
        '"firebase_messaging_auto_init_enabled" android:value="false"',
      );
    },

    "Android: the barcode scanner is not linked": () => {
      assertFileContains(propertiesPath, "expo.camera.barcode-scanner-enabled=false");
    },

    "Android: a camera is not required to install the app": () => {
      assertFileContains(manifestPath, '"android.hardware.camera" android:required="false"');
    },

    "Android: the app receives shared text and images": () => {
      assertFileContains(
        manifestPath,
        '"android.intent.action.SEND"',
        'android:mimeType="text/plain"',
        'android:mimeType="image/*"',
      );
    },

    "Android: a restored activity discards the share or link that first opened it": () => {
      assertFileContains(
        join(mainDirectory, packagePath, "MainActivity.kt"),
        "import android.content.Intent",
        "intent = Intent.makeMainActivity(componentName)",
      );
    },

    "Android: notifications have an icon and a color": () => {
      assertFileContains(
        manifestPath,
        "@drawable/notification_icon",
        "@color/notification_icon_color",
      );
    },

    "Android: the QuoteWidget receiver is generated": () => {
      assertFileContains(manifestPath, '<receiver android:name=".widget.QuoteWidget"');
      assertFilesExist(join(packagePath, "widget/QuoteWidget.java"));
    },

    "Android: the widget is resizable and updates hourly": () => {
      assertFileContains(
        join(mainDirectory, "res/xml/widgetprovider_quotewidget.xml"),
        'android:resizeMode="horizontal|vertical"',
        'android:updatePeriodMillis="3600000"',
      );
    },

    "Android: the widget's fonts and preview are bundled": () => {
      assertFilesExist(
        "assets/fonts/Literata_400Regular.ttf",
        "assets/fonts/Figtree_600SemiBold.ttf",
        "res/drawable/quotewidget_preview.png",
      );
    },

    "Android: the adaptive icon has all three layers": () => {
      assertFileContains(
        join(mainDirectory, "res/mipmap-anydpi-v26/ic_launcher.xml"),
        "<background",
        "<foreground",
        "<monochrome",
      );
    },

    "Android: the splash screen has a light and a dark image": () => {
      assertFilesExist(
        "res/drawable-xxhdpi/splashscreen_logo.png",
        "res/drawable-night-xxhdpi/splashscreen_logo.png",
      );
    },

    "Android: dialogs and pickers are tinted with the primary color": () => {
      assertFileContains(
        join(mainDirectory, "res/values/styles.xml"),
        '"colorAccent">@color/theme_primary',
        '"android:colorAccent">@color/theme_primary',
      );
    },

    "Android: native colors match the light and dark palettes": () => {
      assertColors("values", LIGHT_PALETTE);
      assertColors("values-night", DARK_PALETTE);
    },
  };
}
