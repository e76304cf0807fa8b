import type { TimelineEntry, WidgetHost } from "@/types/widget";

export class FakeWidgetHost implements WidgetHost {
  entries: TimelineEntry[] = [];

  async publishTimeline(entries: TimelineEntry[]) {
    this.entries = entries;
  }
}
