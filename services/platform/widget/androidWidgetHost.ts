import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { readValue, writeValue } from "@/services/storage/storedValue";
import { findCurrentEntry } from "@/services/widget/widgetTimeline";
import type { TimelineEntry, WidgetHost } from "@/types/widget";
import { renderQuoteWidget } from "@/widgets/android/QuoteWidget";
import { WIDGET_NAME } from "@/widgets/widgetContent";
import type { WidgetHostServices } from "./widgetHost";

const TIMELINE_KEY = "keepline:widget:timeline";

/** Android has no timelines: a periodic headless task draws the current stored entry. */
export function registerAndroidWidgetHost({ storage, getNow }: WidgetHostServices): WidgetHost {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const entries = (await readValue<TimelineEntry[]>(storage, TIMELINE_KEY)) ?? [];
    renderWidget(renderQuoteWidget(findCurrentEntry(entries, getNow()), widgetInfo));
  });

  return {
    async publishTimeline(entries) {
      const entry = findCurrentEntry(entries, getNow());
      // Concurrent, so that a failed write cannot keep a deleted or hidden quote on screen.
      await Promise.all([
        writeValue(storage, TIMELINE_KEY, entries),
        requestWidgetUpdate({
          widgetName: WIDGET_NAME,
          renderWidget: (widgetInfo) => renderQuoteWidget(entry, widgetInfo),
        }),
      ]);
    },
  };
}
