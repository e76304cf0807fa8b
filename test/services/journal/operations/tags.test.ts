import { addQuote } from "@/services/journal/operations/quotes";
import { addTagToQuotes, deleteTag, renameTag } from "@/services/journal/operations/tags";
import { editQuote } from "@/test/editQuote";
import { createQuote, createQuoteFields, createTag } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

// Two devices each created the first tag.
const tags = ["Café", "café", "craft"].map((name) => createTag({ name }));
const quotes = [[0], [1], [0, 1, 2]].map((tagIndexes) =>
  createQuote({ tagIds: tagIndexes.map((index) => tags[index].id) }),
);
const quoteIds = quotes.map(({ id }) => id);

async function createFixture() {
  const { journal, records } = await createTestJournal({ quotes, tags });
  const listTagNames = () =>
    quoteIds.map((id) => records.getTagNames(records.getLiveQuote(id)!.tagIds));
  return { journal, records, listTagNames };
}

describe("tags with the same name", () => {
  it("are shown as one", async () => {
    const { listTagNames } = await createFixture();
    expect(listTagNames()).toEqual([["Café"], ["Café"], ["Café", "craft"]]);
  });

  it("are renamed as one", async () => {
    const { journal, listTagNames } = await createFixture();
    await renameTag(journal, "CAFÉ", "tea");
    expect(listTagNames()).toEqual([["tea"], ["tea"], ["tea", "craft"]]);
  });

  it("are deleted as one", async () => {
    const { journal, listTagNames } = await createFixture();
    await deleteTag(journal, "café");
    expect(listTagNames()).toEqual([[], [], ["craft"]]);
  });

  it("are removed from a quote as one", async () => {
    const { journal, listTagNames } = await createFixture();
    await editQuote(journal, quoteIds[2], { tagNames: ["craft"] });
    expect(listTagNames()).toEqual([["Café"], ["Café"], ["craft"]]);
  });

  it("are not added to a quote that has either", async () => {
    const { journal, records } = await createFixture();
    await addTagToQuotes(journal, quoteIds, "café");
    expect(quoteIds.map((id) => records.getLiveQuote(id))).toEqual(quotes);
  });
});

it.each(["CAFÉ", "cafe\u0301"])("reuses the existing tag for the name %j", async (name) => {
  const { journal, records } = await createFixture();
  await addQuote(journal, createQuoteFields({ tagNames: [name] }));
  expect(records.listStored("tag")).toHaveLength(tags.length);
});

it("creates one tag for a name that is repeated in another case", async () => {
  const { journal, records } = await createTestJournal();
  await addQuote(journal, createQuoteFields({ tagNames: ["hope", "Hope"] }));
  expect(records.listStored("tag")).toMatchObject([{ data: { name: "hope" } }]);
});

it("adds a tag to several quotes", async () => {
  const { journal, listTagNames } = await createFixture();
  await addTagToQuotes(journal, quoteIds, "craft");
  expect(listTagNames()).toEqual(quotes.map(() => ["Café", "craft"]));
});

it("merges two tags when one is renamed to the other", async () => {
  const { journal, listTagNames } = await createFixture();
  await renameTag(journal, "café", "craft");
  expect(listTagNames()).toEqual([["craft"], ["craft"], ["craft"]]);
});

it("changes no quote record when a tag is deleted", async () => {
  const { journal, records } = await createFixture();
  await deleteTag(journal, "café");
  expect(quoteIds.map((id) => records.getLiveQuote(id))).toEqual(quotes);
});

it("does not return a deleted tag to its quotes when the name is used again", async () => {
  const { journal, listTagNames } = await createFixture();
  await deleteTag(journal, "café");
  await addTagToQuotes(journal, [quoteIds[0]], "café");
  expect(listTagNames()).toEqual([["café"], [], ["craft"]]);
});
