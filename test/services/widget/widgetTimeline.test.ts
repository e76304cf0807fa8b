import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";
import { findCurrentEntry, listWidgetTimestamps } from "@/services/widget/widgetTimeline";
import { NOW } from "@/test/factories";

describe("listWidgetTimestamps", () => {
  const timestamps = listWidgetTimestamps(NOW);

  it("starts with the entry that contains now", () => {
    expect(timestamps[0]).toBe(Date.parse("2027-01-09T16:00:00Z"));
  });

  it("advances by four hours", () => {
    const intervals = timestamps.slice(1).map((timestamp, index) => timestamp - timestamps[index]);
    expect(new Set(intervals)).toEqual(new Set([4 * millisecondsInHour]));
  });

  it("covers at least two weeks", () => {
    expect(timestamps.at(-1)).toBeGreaterThanOrEqual(NOW.getTime() + 2 * millisecondsInWeek);
  });
});

describe("findCurrentEntry", () => {
  const entries = [100, 200].map((timestamp) => ({ timestamp, text: "", caption: "", url: "" }));

  it.each([
    [50, 100],
    [199, 100],
    [200, 200],
    [900, 200],
  ])("at %d returns the entry of timestamp %d", (nowMs, expectedTimestamp) => {
    expect(findCurrentEntry(entries, new Date(nowMs)).timestamp).toBe(expectedTimestamp);
  });

  it("returns the empty journal's entry when entries is empty", () => {
    expect(findCurrentEntry([], NOW).text).toBe("Add your first quote");
  });
});
