import { deleteQuotes } from "@/services/journal/operations/deletion";
import { addQuote, setFavorite } from "@/services/journal/operations/quotes";
import { editQuote } from "@/test/editQuote";
import { createQuote, createQuoteFields } from "@/test/factories";
import {
  AngleModel,
  createAngleQuotes,
  createEmbeddedFixture,
  createFixture,
  finishBackgroundWork,
  loadFixture,
  startEmbedding,
} from "./similarityFixture";

const quotes = createAngleQuotes(4);
const [queryId, ...rankedIds] = quotes.map(({ id }) => id);

jest.useFakeTimers();

function listVectorKeys(storage) {
  return [...storage.values.keys()].filter((key) => key.startsWith("keepline:vectors:"));
}

describe("embedding", () => {
  it("starts when the model becomes available", async () => {
    const fixture = await createFixture(quotes, new AngleModel("absent"));
    await startEmbedding(fixture);
    expect(fixture.embedSpy).not.toHaveBeenCalled();
    fixture.localModel.mode = "available";
    await fixture.modelAvailability.refreshAvailability();
    await finishBackgroundWork();
    expect(fixture.embedSpy).toHaveBeenCalledTimes(quotes.length);
  });

  it("ends within one batch after it is stopped", async () => {
    const { similarQuotes, embedSpy } = await createFixture(createAngleQuotes(50));
    const stopEmbedding = similarQuotes.start();
    embedSpy.mockImplementationOnce(async () => void stopEmbedding());
    await finishBackgroundWork();
    expect(embedSpy.mock.calls.length).toBeLessThanOrEqual(10);
  });

  it("embeds only the changed text", async () => {
    const { journal, embedSpy } = await createEmbeddedFixture([
      ...quotes,
      createQuote({ text: "森林" }),
    ]);
    await setFavorite(journal, rankedIds, true);
    await editQuote(journal, queryId, { text: "en1" });
    await finishBackgroundWork();
    expect(embedSpy.mock.calls).toEqual([["en1"]]);
  });

  it("discards the vector of a text that is edited during the call", async () => {
    const { journal, similarQuotes, embedSpy } = await createEmbeddedFixture(quotes);
    embedSpy.mockImplementationOnce(async (text) => {
      await editQuote(journal, queryId, { text: "en20" });
      return new AngleModel().embedText(text);
    });
    await editQuote(journal, queryId, { text: "en1" });
    await finishBackgroundWork();
    expect(await similarQuotes.findSimilarIds(queryId)).toEqual([...rankedIds].reverse());
  });

  it("retries a failed text after the next availability check", async () => {
    const fixture = await createFixture(quotes);
    fixture.embedSpy.mockRejectedValueOnce(new Error("Native call failed."));
    await startEmbedding(fixture);
    await fixture.modelAvailability.refreshAvailability();
    await finishBackgroundWork();
    expect(await fixture.similarQuotes.findSimilarIds(queryId)).toEqual(rankedIds);
  });

  it("embeds a language again after its revision changes", async () => {
    const { journal, localModel, embedSpy } = await createEmbeddedFixture([
      ...quotes,
      createQuote({ text: "fr0" }),
    ]);
    localModel.revision = 2;
    await editQuote(journal, queryId, { text: "en1" });
    await finishBackgroundWork();
    expect(embedSpy.mock.calls.flat().sort()).toEqual(["en1", "en10", "en15", "en5"]);
  });
});

describe("vector storage", () => {
  it("is not read before start", async () => {
    const { services, storage } = await createEmbeddedFixture(quotes);
    const readSpy = jest.spyOn(storage, "readValues");
    await loadFixture(services);
    await finishBackgroundWork();
    expect(readSpy.mock.calls.join()).not.toContain("keepline:vectors:");
  });

  it("serves a relaunch without embedding", async () => {
    const { services } = await createEmbeddedFixture(quotes);
    const relaunch = await loadFixture(services);
    await startEmbedding(relaunch);
    expect(await relaunch.similarQuotes.findSimilarIds(queryId)).toEqual(rankedIds);
    expect(relaunch.embedSpy).not.toHaveBeenCalled();
  });

  it("ignores the vector of a text that changed before start", async () => {
    const { services } = await createEmbeddedFixture(quotes);
    const relaunch = await loadFixture(services);
    await editQuote(relaunch.journal, queryId, { text: "en1" });
    await startEmbedding(relaunch);
    expect(relaunch.embedSpy.mock.calls).toEqual([["en1"]]);
  });

  it("is rebuilt when its values are unreadable", async () => {
    const { services, storage } = await createEmbeddedFixture(quotes);
    const expectedValues = new Map(storage.values);
    for (const key of listVectorKeys(storage)) storage.values.set(key, "{");
    await startEmbedding(await loadFixture(services));
    expect(storage.values).toEqual(expectedValues);
  });

  it("gets one write per bucket in the first pass", async () => {
    const fixture = await createFixture(createAngleQuotes(600));
    const writeSpy = jest.spyOn(fixture.storage, "writeValues");
    await startEmbedding(fixture);
    expect(writeSpy).toHaveBeenCalledTimes(listVectorKeys(fixture.storage).length);
  });

  it("gets one write for a new quote", async () => {
    const { journal, storage } = await createEmbeddedFixture(quotes);
    await addQuote(journal, createQuoteFields({ text: "en1" }));
    const writeSpy = jest.spyOn(storage, "writeValues");
    await finishBackgroundWork();
    expect(writeSpy).toHaveBeenCalledTimes(1);
  });

  it("keeps no vector of a deleted quote", async () => {
    const { journal, storage } = await createEmbeddedFixture(quotes);
    await deleteQuotes(journal, [queryId]);
    await finishBackgroundWork();
    const values = listVectorKeys(storage).map((key) => storage.values.get(key));
    expect(values.join()).not.toContain(queryId);
  });

  it("does not prevent ranking when it is full", async () => {
    const fixture = await createFixture(quotes);
    fixture.storage.remainingWriteCount = 0;
    await startEmbedding(fixture);
    expect(await fixture.similarQuotes.findSimilarIds(queryId)).toEqual(rankedIds);
  });
});
