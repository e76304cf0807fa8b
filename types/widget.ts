/** What a widget or a reminder shows from `timestamp` on. */
export interface TimelineEntry {
  /** Milliseconds since the epoch. */
  timestamp: number;
  /** A quote's excerpt, or a message while the journal is empty or the app lock is enabled. */
  text: string;
  /** The author, or the app's name under a message. Empty for a quote without an author. */
  caption: string;
  /** The link that a tap opens. */
  url: string;
}

export interface WidgetHost {
  /** Replaces the widget's timeline. `entries` is not empty, and is sorted by `timestamp`. */
  publishTimeline(entries: TimelineEntry[]): Promise<void>;
}
