import { createSeededRandom } from "@/dev/samples/seededRandom";
import { buildTimeline } from "@/services/timeline/buildTimeline";
import { createQuote, NOW } from "@/test/factories";

const quote = createQuote({ text: "Forever is composed of nows.", author: "Emily Dickinson" });
const quoteUrl = `keepline://quote/${quote.id}`;

function buildEntries(overrides: Partial<Parameters<typeof buildTimeline>[0]> = {}) {
  return buildTimeline({
    timestamps: [1],
    quotes: [quote],
    currentQuote: undefined,
    isAppLockEnabled: false,
    now: NOW,
    getRandom: createSeededRandom(1),
    ...overrides,
  });
}

it("returns a quote's text, author and link", () => {
  expect(buildEntries()).toEqual([
    { timestamp: 1, text: quote.text, caption: "Emily Dickinson", url: quoteUrl },
  ]);
});

it("links to Add when quotes is empty", () => {
  expect(buildEntries({ quotes: [] })).toEqual([
    { timestamp: 1, text: "Add your first quote", caption: "Keepline", url: "keepline://add" },
  ]);
});

it("omits the text and the author when isAppLockEnabled is true", () => {
  expect(buildEntries({ isAppLockEnabled: true })).toEqual([
    { timestamp: 1, text: "Tap to read a quote", caption: "Keepline", url: quoteUrl },
  ]);
});

it("cuts a 5,000-character quote at a word", () => {
  const [entry] = buildEntries({ quotes: [createQuote({ text: "word ".repeat(1_000) })] });
  expect(entry.text).toBe(`${"word ".repeat(79)}word…`);
});

it("starts with currentQuote", () => {
  const quotes = [createQuote(), quote];
  const [entry] = buildEntries({ quotes, currentQuote: quote, getRandom: () => 0 });
  expect(entry.url).toBe(quoteUrl);
});

it("repeats the only quote", () => {
  expect(buildEntries({ timestamps: [1, 2] }).map(({ url }) => url)).toEqual([quoteUrl, quoteUrl]);
});

it("alternates two quotes, even when one has almost all of the weight", () => {
  const quotes = [createQuote({ text: "A" }), createQuote({ text: "B", revisitCount: 10_000 })];
  const entries = buildEntries({ quotes, timestamps: [1, 2, 3, 4] });
  expect(entries.map(({ text }) => text)).toEqual(["A", "B", "A", "B"]);
});

it("picks favorites twice as often as other quotes", () => {
  const quotes = Array.from({ length: 100 }, (_, index) =>
    createQuote(index < 50 ? { text: "Favorite", isFavorite: true } : {}),
  );
  const timestamps = Array.from({ length: 2_000 }, (_, index) => index);
  const favoriteEntries = buildEntries({ quotes, timestamps }).filter(
    ({ text }) => text === "Favorite",
  );
  expect(favoriteEntries.length / timestamps.length).toBeCloseTo(2 / 3, 1);
});
