import { appendNextPage } from "@/services/scan/appendNextPage";

it("continues prose after a space", () => {
  expect(appendNextPage("I went to the woods \n", " because")).toBe("I went to the woods because");
});

it("rejoins a word hyphenated across pages", () => {
  expect(appendNextPage("to live delib-", "erately.")).toBe("to live deliberately.");
});

it("keeps the hyphen of a compound", () => {
  expect(appendNextPage("a greater self-", "reliance")).toBe("a greater self-reliance");
});

it("continues verse on a new line", () => {
  expect(appendNextPage("One line,\nAnd two,", "And three.")).toBe(
    "One line,\nAnd two,\nAnd three.",
  );
});

it("does not read a paragraph break as verse", () => {
  expect(appendNextPage("One.\n\nTwo and", "three.")).toBe("One.\n\nTwo and three.");
});

it.each([
  ["", "Text."],
  ["Text.", ""],
])("adds no separator between %j and %j", (earlierText, nextPageText) => {
  expect(appendNextPage(earlierText, nextPageText)).toBe("Text.");
});

it("drops a closing mark whose opening mark was removed from the earlier page", () => {
  expect(appendNextPage("Well done is better", "than well said.”")).toBe(
    "Well done is better than well said.",
  );
});
