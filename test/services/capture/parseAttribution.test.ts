import { isPersonName, parseAttribution } from "@/services/capture/parseAttribution";

describe("parseAttribution", () => {
  it.each(["— ", "―", "– ", "-- ", "- ", "~", ""])("removes the prefix %j", (prefix) => {
    expect(parseAttribution(`${prefix}Seneca`)).toEqual({ author: "Seneca" });
  });

  it.each([
    ["Isaac Asimov, I, Robot", "Isaac Asimov", "I, Robot"],
    ["Martin Luther King, Jr., Strength to Love", "Martin Luther King, Jr.", "Strength to Love"],
    ["Martin Luther King, Jr.", "Martin Luther King, Jr.", undefined],
    ["George Eliot (Middlemarch)", "George Eliot", "Middlemarch"],
    ["George Eliot, Middlemarch (1871)", "George Eliot", "Middlemarch (1871)"],
    ["Middlemarch by George Eliot", "George Eliot", "Middlemarch"],
    ["Robert Frost, Stopping by Woods", "Robert Frost", "Stopping by Woods"],
    ["Francis Bacon, “Of Studies”", "Francis Bacon", "Of Studies"],
    ["Mary Shelley, Frankenstein.", "Mary Shelley", "Frankenstein"],
  ])("splits %j into author and source", (line, author, source) => {
    expect(parseAttribution(line)).toEqual({ author, source });
  });

  it.each([
    [", p. 12", "p. 12"],
    [" (pp. 12–14)", "pp. 12–14"],
    [", page 7.", "page 7"],
  ])("reads the page number in %j", (suffix, sourceLocation) => {
    const expected = { author: "Thoreau", source: "Walden", sourceLocation };
    expect(parseAttribution(`Thoreau, Walden${suffix}`)).toEqual(expected);
  });

  it("keeps a numeric title as the source", () => {
    expect(parseAttribution("George Orwell, 1984")?.source).toBe("1984");
  });

  it("rejects a line with no letter", () => {
    expect(parseAttribution("— 42 —")).toBeUndefined();
  });

  it("rejects a source over its length limit", () => {
    expect(parseAttribution(`Seneca, ${"a".repeat(301)}`)).toBeUndefined();
  });
});

describe("isPersonName", () => {
  it.each([
    "G. K. Chesterton",
    "Antoine de Saint-Exupéry",
    "Pliny the Elder",
    "Лев Толстой",
    "老子",
  ])("accepts %j", (name) => expect(isPersonName(name)).toBe(true));

  it.each(["she said", "John shouted", "Chapter 3", "Really?", ""])("rejects %j", (text) => {
    expect(isPersonName(text)).toBe(false);
  });
});
