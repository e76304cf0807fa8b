import { buildMarkdownExport } from "@/services/export/buildMarkdownExport";
import { createExportSnapshot } from "@/services/export/exportSnapshot";
import {
  createInterpretation,
  createQuote,
  createReflection,
  createTag,
  NOW,
} from "@/test/factories";
import { createTestJournal, type InitialRecords } from "@/test/testJournal";

async function buildMarkdown(initialRecords: InitialRecords) {
  const { records } = await createTestJournal(initialRecords);
  return buildMarkdownExport(createExportSnapshot(records), NOW);
}

it("writes a quote with its details, reflections and labelled interpretations", async () => {
  const tag = createTag();
  const quote = createQuote({
    author: "Emily Dickinson",
    source: "Poems",
    sourceLocation: "p. 7",
    isFavorite: true,
    tagIds: [tag.id],
  });
  const markdown = await buildMarkdown({
    tags: [tag],
    quotes: [quote],
    reflections: [createReflection({ quoteId: quote.id })],
    interpretations: [createInterpretation({ quoteId: quote.id })],
  });
  expect(markdown.split("\n\n")).toEqual([
    "# Keepline",
    "1 quote, exported 9 January 2027",
    "## Poems",
    "> Forever is composed of nows.",
    "— Emily Dickinson · p. 7 · ★ Favorite · Tags: time",
    "**Reflection, 1 January 2027**  \nA first thought.",
    "**AI Interpretation**  \nA generated summary.\n",
  ]);
});

it("writes one sorted section per source, and quotes without one last", async () => {
  const quotes = ["Walden", undefined, "Émile", "Walden"].map((source) => createQuote({ source }));
  expect((await buildMarkdown({ quotes })).match(/^## .*/gm)).toEqual([
    "## Émile",
    "## Walden",
    "## No source",
  ]);
});

it("escapes every field that the user wrote", async () => {
  const text = "<b>";
  const tag = createTag({ name: text });
  const quote = createQuote({
    text,
    author: text,
    source: text,
    sourceLocation: text,
    tagIds: [tag.id],
  });
  const reflections = [createReflection({ quoteId: quote.id, body: text })];
  const markdown = await buildMarkdown({ tags: [tag], quotes: [quote], reflections });
  expect(markdown.match(/.?<b/g)).toEqual(Array(6).fill("\\<b"));
});
