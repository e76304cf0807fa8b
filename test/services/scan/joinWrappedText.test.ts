import { joinWrappedText } from "@/services/scan/joinWrappedText";

it.each([
  ["the essen-", "tial facts", "the essential facts"],
  ["self-", "ish", "selfish"],
  ["self-reli-", "ance", "self-reliance"],
  ["high-", "lighted", "highlighted"],
  ["over-", "looking", "overlooking"],
  ["ESSEN-", "TIAL", "ESSENTIAL"],
])("removes the hyphen between %j and %j", (text, nextText, expected) => {
  expect(joinWrappedText(text, nextText, "")).toBe(expected);
});

it.each([
  ["self-", "reliance"],
  ["twenty-", "five"],
  ["absent-", "minded"],
  ["mother-in-", "law"],
  ["mother-", "in-law"],
  ["ill-", "advised"],
  ["great-", "grandmother"],
  ["short-", "lived"],
  ["Anglo-", "Saxon"],
  ["1914-", "1918"],
])("keeps the hyphen of the compound %s%s", (text, nextText) => {
  expect(joinWrappedText(text, nextText, "")).toBe(text + nextText);
});

it("keeps the hyphen of a compound that occurs elsewhere on the page", () => {
  expect(joinWrappedText("a sea-", "chest", "His sea-chest was empty.")).toBe("a sea-chest");
});

it("adds no space after a closed dash", () => {
  expect(joinWrappedText("of fear—", "not absence", "")).toBe("of fear—not absence");
});

it("keeps the space after a spaced hyphen", () => {
  expect(joinWrappedText("of fear -", "not absence", "")).toBe("of fear - not absence");
});

it("adds no space in Chinese", () => {
  expect(joinWrappedText("千里之行", "始于足下", "")).toBe("千里之行始于足下");
});
