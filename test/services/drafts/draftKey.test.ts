import { getDraftKey, getEditorRoute } from "@/services/drafts/draftKey";

it.each([
  ["quote:", { name: "QuoteEditor", params: {} }],
  ["quote:q1", { name: "QuoteEditor", params: { quoteId: "q1" } }],
  ["reflection:q1:", { name: "ReflectionEditor", params: { quoteId: "q1" } }],
  ["reflection:q1:r1", { name: "ReflectionEditor", params: { quoteId: "q1", reflectionId: "r1" } }],
] as const)("converts between the key %j and its route", (key, route) => {
  expect(getDraftKey(route)).toBe(key);
  expect(getEditorRoute(key)).toEqual(route);
});
