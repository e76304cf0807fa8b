import { createWidget } from "expo-widgets";
import type { WidgetHost } from "@/types/widget";
import { QuoteWidget } from "@/widgets/ios/QuoteWidget";
import { createQuoteWidgetProps } from "@/widgets/ios/quoteWidgetProps";
import { WIDGET_NAME } from "@/widgets/widgetContent";

/** WidgetKit stores the timeline and advances it without running the app. */
export function registerIosWidgetHost(): WidgetHost {
  const widget = createWidget(WIDGET_NAME, QuoteWidget);
  return {
    async publishTimeline(entries) {
      widget.updateTimeline(
        entries.map((entry) => ({
          date: new Date(entry.timestamp),
          props: createQuoteWidgetProps(entry),
        })),
      );
    },
  };
}
