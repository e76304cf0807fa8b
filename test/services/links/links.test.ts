import { ADD_QUOTE_URL, createQuoteUrl, parseLink } from "@/services/links/links";

const quoteId = "0b9f3c1e-7a52-4d08-9c6e-2f41d8a7b5e3";

it("creates a keepline://quote URL", () => {
  expect(createQuoteUrl(quoteId)).toBe(`keepline://quote/${quoteId}`);
});

it.each([
  `keepline://quote/${quoteId}`,
  `keepline:///quote/${quoteId}`,
  `keepline://quote/${quoteId}/`,
  `keepline://quote/${quoteId}?from=notes#top`,
  `KEEPLINE://QUOTE/${quoteId.toUpperCase()}`,
])("parses %s as a quote link", (url) => {
  expect(parseLink(url)).toEqual({ type: "quote", quoteId });
});

it("parses a malformed id as a quote link", () => {
  expect(parseLink("keepline://quote/%zz")).toEqual({ type: "quote", quoteId: "%zz" });
});

it.each([ADD_QUOTE_URL, "keepline://add/", "keepline://add?from=shortcut"])(
  "parses %s as the add link",
  (url) => {
    expect(parseLink(url)).toEqual({ type: "add" });
  },
);

it.each([
  "",
  "keepline://",
  "keepline://address",
  "keepline://expo-sharing",
  "keepline://quote/",
  `keepline://quote/${quoteId}/edit`,
  `other://quote/${quoteId}`,
])("returns undefined for %j", (url) => {
  expect(parseLink(url)).toBeUndefined();
});
