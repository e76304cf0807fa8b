import type { JSX } from "react";
import { PixelRatio } from "react-native";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palettes";
import { FONT_FAMILIES } from "@/constants/typography";
import type { TimelineEntry } from "@/types/widget";
import { createAccessibilityLabel } from "@/widgets/widgetContent";
import {
  calculateWidgetLayout,
  CAPTION_FONT_SIZE,
  LINE_HEIGHT_RATIO,
  MARK_HEIGHT,
  ROW_GAP,
  type WidgetSize,
} from "./widgetLayout";

// One half of the opening quotation mark in assets/icon.svg.
const MARK_PATH =
  "M54-210C-32-176-86-104-86-18C-86 44-50 82 2 82C47 82 81 49 81 5C81-36 53-66 13-71C3-72-1-78 2-88C12-122 36-152 71-176C92-191 78-219 54-210Z";

interface QuoteWidgetProps {
  entry: TimelineEntry;
  size: WidgetSize;
  palette: Palette;
}

/** Returns both variants. The launcher shows the one that matches the system's appearance. */
export function renderQuoteWidget(entry: TimelineEntry, info: WidgetInfo): WidgetRepresentation {
  const size = { width: info.width, height: info.height, fontScale: PixelRatio.getFontScale() };
  return {
    light: <QuoteWidget entry={entry} size={size} palette={LIGHT_PALETTE} />,
    dark: <QuoteWidget entry={entry} size={size} palette={DARK_PALETTE} />,
  };
}

/** The library calls this as a plain function, so it cannot use hooks or `StyleSheet`. */
function QuoteWidget({ entry, size, palette }: QuoteWidgetProps): JSX.Element {
  const layout = calculateWidgetLayout(entry.text, size);
  return (
    <FlexWidget
      accessibilityLabel={createAccessibilityLabel(entry)}
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: layout.padding,
        borderRadius: 24,
        backgroundColor: palette.surface,
      }}
    >
      {layout.isMarkVisible && (
        <SvgWidget
          svg={createMarkSvg(palette.accent)}
          style={{ width: 16, height: MARK_HEIGHT, marginBottom: ROW_GAP }}
        />
      )}
      <FlexWidget style={{ flex: 1, width: "match_parent" }}>
        <TextWidget
          text={layout.excerpt}
          maxLines={layout.maxLines}
          truncate="END"
          style={{
            width: "match_parent",
            color: palette.text,
            fontFamily: FONT_FAMILIES.serif,
            fontSize: layout.fontSize,
            lineHeight: layout.fontSize * LINE_HEIGHT_RATIO,
          }}
        />
      </FlexWidget>
      {entry.caption !== "" && (
        <TextWidget
          text={entry.caption}
          maxLines={1}
          truncate="END"
          style={{
            width: "match_parent",
            marginTop: ROW_GAP,
            color: palette.textSecondary,
            fontFamily: FONT_FAMILIES.sansBold,
            fontSize: CAPTION_FONT_SIZE,
          }}
        />
      )}
    </FlexWidget>
  );
}

function createMarkSvg(color: string): string {
  const paths = `<path d="${MARK_PATH}"/><path d="${MARK_PATH}" transform="translate(208 0)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-90 -215 400 300"><g fill="${color}">${paths}</g></svg>`;
}
