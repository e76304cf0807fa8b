import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withMainActivity,
} from "expo/config-plugins";

const RESET_INTENT_SOURCE = `\
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = Intent.makeMainActivity(componentName)
    }`;

/**
 * Android gives a recreated activity, or one that is reopened from Recents, the intent that first
 * started it. This replaces that intent before the libraries deliver its share or link again.
 */
const withoutIntentRedelivery: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    const isJava = modResults.language === "java";
    modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(
        modResults.contents,
        ["android.content.Intent"],
        isJava,
      ),
      newSrc: RESET_INTENT_SOURCE,
      tag: "without-intent-redelivery",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });

export default withoutIntentRedelivery;
