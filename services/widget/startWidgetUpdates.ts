import {
  startTimelineUpdates,
  type TimelineServices,
} from "@/services/timeline/startTimelineUpdates";
import type { WidgetHost } from "@/types/widget";
import { listWidgetTimestamps } from "./widgetTimeline";

interface WidgetServices extends TimelineServices {
  widgetHost: WidgetHost;
}

/** Keeps the widget's timeline current. Returns a function that stops the updates. */
export function startWidgetUpdates(services: WidgetServices): () => void {
  return startTimelineUpdates(services, {
    storageKey: "keepline:widget:urls",
    settingNames: ["isAppLockEnabled"],
    listTimestamps: listWidgetTimestamps,
    publishEntries: (entries) => services.widgetHost.publishTimeline(entries),
  });
}
