import type { WidgetFamily } from "expo-widgets";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palettes";
import { createExcerpt } from "@/services/text/createExcerpt";
import type { TimelineEntry } from "@/types/widget";
import { createAccessibilityLabel } from "@/widgets/widgetContent";

type WidgetColors = Pick<Palette, "surface" | "text" | "textSecondary" | "accent">;

/** Stored in UserDefaults as a property list, so no value may be null or undefined. */
export interface QuoteWidgetProps {
  text: string;
  /** Replaces `text` in the families that are too small for it. */
  excerpts: Partial<Record<WidgetFamily, string>>;
  caption: string;
  url: string;
  label: string;
  lightColors: WidgetColors;
  darkColors: WidgetColors;
}

export function createQuoteWidgetProps(entry: TimelineEntry): QuoteWidgetProps {
  const { text, caption, url } = entry;
  return {
    text,
    excerpts: {
      accessoryRectangular: createExcerpt(text, 50),
      systemSmall: createExcerpt(text, 65),
      systemMedium: createExcerpt(text, 150),
    },
    caption,
    url,
    label: createAccessibilityLabel(entry),
    lightColors: selectWidgetColors(LIGHT_PALETTE),
    darkColors: selectWidgetColors(DARK_PALETTE),
  };
}

function selectWidgetColors({ surface, text, textSecondary, accent }: Palette): WidgetColors {
  return { surface, text, textSecondary, accent };
}
