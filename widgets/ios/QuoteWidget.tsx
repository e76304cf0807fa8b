import { Image, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";
import type { QuoteWidgetProps } from "./quoteWidgetProps";

/**
 * The "widget" directive compiles this function to a string that the widget extension evaluates.
 * It can use only its parameters and the exports of @expo/ui, under their own names.
 */
export function QuoteWidget(props: QuoteWidgetProps, environment: WidgetEnvironment): JSX.Element {
  "widget";
  const family = environment.widgetFamily;
  const isLockScreen = family === "accessoryRectangular";
  const isLarge = family === "systemLarge";
  const homeScreenTextStyle = isLarge ? "title2" : "body";
  // The Lock Screen and a tinted Home Screen draw light content on a dark background.
  const renderingMode = environment.widgetRenderingMode;
  const isTinted = renderingMode === "vibrant" || renderingMode === "accented";
  const colors =
    isTinted || environment.colorScheme === "dark" ? props.darkColors : props.lightColors;

  const modifiers = [
    containerBackground(isLockScreen ? "clear" : colors.surface, "widget"),
    dynamicTypeSize({ max: "xxxLarge" }),
    privacySensitive(),
    accessibilityElement("ignore"),
    accessibilityLabel(props.label),
    widgetURL(props.url),
  ];
  // iOS 16 has no content margins, and ignores `containerBackground`.
  if (!environment.widgetContentMargins && !isLockScreen) {
    modifiers.unshift(padding({ all: 16 }), background(colors.surface));
  }

  return (
    <VStack alignment="leading" spacing={isLockScreen ? 0 : 6} modifiers={modifiers}>
      {!isLockScreen && (
        <Image systemName="quote.opening" size={isLarge ? 20 : 14} color={colors.accent} />
      )}
      <Text
        modifiers={[
          font({ textStyle: isLockScreen ? "footnote" : homeScreenTextStyle, design: "serif" }),
          foregroundStyle(colors.text),
          minimumScaleFactor(0.75),
          frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "topLeading" }),
        ]}
      >
        {props.excerpts[family] || props.text}
      </Text>
      {props.caption !== "" && (
        <Text
          modifiers={[
            font({ textStyle: isLockScreen ? "caption2" : "footnote", weight: "semibold" }),
            foregroundStyle(colors.textSecondary),
            lineLimit(1),
          ]}
        >
          {props.caption}
        </Text>
      )}
    </VStack>
  );
}
