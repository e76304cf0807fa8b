import { millisecondsInDay } from "date-fns/constants";
import { deleteQuotes, restoreQuotes } from "@/services/journal/operations/deletion";
import { addQuote, setFavorite } from "@/services/journal/operations/quotes";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { startWidgetUpdates } from "@/services/widget/startWidgetUpdates";
import { findCurrentEntry } from "@/services/widget/widgetTimeline";
import { createQuote, createQuoteFields } from "@/test/factories";
import { FakeWidgetHost } from "@/test/fakeWidgetHost";
import { createTimelineServices, waitForRebuild } from "@/test/timelineServices";

async function startWidget(quoteCount: number) {
  const quotes = Array.from({ length: quoteCount }, (_, index) =>
    createQuote({ text: `Quote ${index}` }),
  );
  const services = await createTimelineServices(quotes);
  const stopUpdates = startWidgetUpdates(services);
  await waitForRebuild();

  async function readEntries() {
    await waitForRebuild();
    return services.widgetHost.entries;
  }

  return {
    ...services,
    quotes,
    stopUpdates,
    readEntries,
    readCurrentEntry: async () => findCurrentEntry(await readEntries(), services.getNow()),
    readDistinctTexts: async () => [...new Set((await readEntries()).map(({ text }) => text))],
  };
}

describe("at launch", () => {
  it("reads no quote before the next macrotask", async () => {
    const services = await createTimelineServices([createQuote()]);
    const listLiveQuotes = jest.spyOn(services.journal.records, "listLiveQuotes");
    startWidgetUpdates(services);
    await new Promise((resolve) => process.nextTick(resolve));
    expect(listLiveQuotes).not.toHaveBeenCalled();
  });

  it('publishes "Add your first quote" for an empty journal', async () => {
    const widget = await startWidget(0);
    expect(await widget.readDistinctTexts()).toEqual(["Add your first quote"]);
  });

  it("keeps the quote that the previous launch scheduled for now", async () => {
    const widget = await startWidget(100);
    widget.stopUpdates();
    widget.advanceClock(3 * millisecondsInDay);
    const expectedEntry = await widget.readCurrentEntry();
    const widgetHost = new FakeWidgetHost();
    startWidgetUpdates({ ...widget, widgetHost });
    await waitForRebuild();
    expect(widgetHost.entries[0]).toEqual(expectedEntry);
  });
});

describe("after a journal change", () => {
  it("shows the first quote at once", async () => {
    const widget = await startWidget(0);
    await addQuote(widget.journal, createQuoteFields({ text: "Added" }));
    expect(await widget.readDistinctTexts()).toEqual(["Added"]);
  });

  it("includes an added quote in later entries", async () => {
    const widget = await startWidget(1);
    await addQuote(widget.journal, createQuoteFields({ text: "Added" }));
    expect(await widget.readDistinctTexts()).toEqual(["Quote 0", "Added"]);
  });

  it("keeps the current entry when a quote is added", async () => {
    const widget = await startWidget(100);
    const expectedEntry = await widget.readCurrentEntry();
    await addQuote(widget.journal, createQuoteFields());
    expect(await widget.readCurrentEntry()).toEqual(expectedEntry);
  });

  it.each([0, 1])("removes deleted quote %d from every entry", async (index) => {
    const widget = await startWidget(2);
    await deleteQuotes(widget.journal, [widget.quotes[index].id]);
    expect(await widget.readDistinctTexts()).toEqual([`Quote ${1 - index}`]);
  });

  it("shows a restored quote", async () => {
    const widget = await startWidget(1);
    await deleteQuotes(widget.journal, [widget.quotes[0].id]);
    await waitForRebuild();
    await restoreQuotes(widget.journal, [widget.quotes[0].id]);
    expect(await widget.readDistinctTexts()).toEqual(["Quote 0"]);
  });

  it("shows an edited text", async () => {
    const widget = await startWidget(1);
    await widget.editQuote(widget.quotes[0], { text: "Edited" });
    expect(await widget.readDistinctTexts()).toEqual(["Edited"]);
  });

  it("shows an edited author", async () => {
    const widget = await startWidget(1);
    await widget.editQuote(widget.quotes[0], { author: "Anon" });
    expect((await widget.readCurrentEntry()).caption).toBe("Anon");
  });

  it("does not rebuild for a favorite", async () => {
    const widget = await startWidget(1);
    const expectedEntries = await widget.readEntries();
    await setFavorite(widget.journal, [widget.quotes[0].id], true);
    expect(await widget.readEntries()).toBe(expectedEntries);
  });

  it("does not rebuild for a revisit", async () => {
    const widget = await startWidget(1);
    const expectedEntries = await widget.readEntries();
    await recordRevisit(widget.journal, widget.quotes[0].id);
    expect(await widget.readEntries()).toBe(expectedEntries);
  });

  it("does not rebuild once stopped", async () => {
    const widget = await startWidget(1);
    await addQuote(widget.journal, createQuoteFields());
    widget.stopUpdates();
    expect(await widget.readDistinctTexts()).toEqual(["Quote 0"]);
  });
});

describe("after a change of isAppLockEnabled", () => {
  it("hides quote text when it is true", async () => {
    const widget = await startWidget(2);
    await widget.settings.updateSettings({ isAppLockEnabled: true });
    expect(await widget.readDistinctTexts()).toEqual(["Tap to read a quote"]);
  });

  it.each(["readValues", "writeValues"] as const)(
    "hides quote text when %s rejects",
    async (methodName) => {
      const widget = await startWidget(2);
      await widget.settings.updateSettings({ isAppLockEnabled: true });
      jest.spyOn(widget.storage, methodName).mockRejectedValue(new Error("Storage failed."));
      expect(await widget.readDistinctTexts()).toEqual(["Tap to read a quote"]);
    },
  );

  it("restores the same quote when it is false again", async () => {
    const widget = await startWidget(100);
    const expectedEntry = await widget.readCurrentEntry();
    await widget.settings.updateSettings({ isAppLockEnabled: true });
    await waitForRebuild();
    await widget.settings.updateSettings({ isAppLockEnabled: false });
    expect(await widget.readCurrentEntry()).toEqual(expectedEntry);
  });
});

describe("on foreground", () => {
  it("extends the timeline", async () => {
    const widget = await startWidget(2);
    const previousEndMs = (await widget.readEntries()).at(-1)!.timestamp;
    widget.advanceClock(millisecondsInDay);
    widget.reopenApp();
    expect((await widget.readEntries()).at(-1)?.timestamp).toBe(previousEndMs + millisecondsInDay);
  });

  it("retries a failed publishTimeline", async () => {
    const widget = await startWidget(1);
    jest
      .spyOn(widget.widgetHost, "publishTimeline")
      .mockRejectedValueOnce(new Error("Host failed."));
    await widget.editQuote(widget.quotes[0], { text: "Edited" });
    await waitForRebuild();
    widget.reopenApp();
    expect(await widget.readDistinctTexts()).toEqual(["Edited"]);
  });

  it("merges simultaneous requests into one rebuild", async () => {
    const widget = await startWidget(1);
    const publishTimeline = jest.spyOn(widget.widgetHost, "publishTimeline");
    widget.reopenApp();
    widget.reopenApp();
    await waitForRebuild();
    await waitForRebuild();
    expect(publishTimeline).toHaveBeenCalledTimes(1);
  });
});
