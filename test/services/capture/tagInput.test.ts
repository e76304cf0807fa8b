import { parseTagInput } from "@/services/capture/tagInput";

it.each([
  ["keeps text without a comma in the input", "slow ", [], "slow "],
  ["makes a chip of each name before a comma", " art , slow life, ze", ["art", "slow life"], "ze"],
  ["skips empty names", ", ,", [], ""],
  ["skips a repeated name, ignoring case", "CRAFT,art,Art,", ["art"], ""],
  ["accepts the commas of other keyboards", "人生，詩、حكمة،", ["人生", "詩", "حكمة"], ""],
])("%s", (_description, input, addedNames, pendingTagName) => {
  expect(parseTagInput(["craft"], input)).toEqual({
    tagNames: ["craft", ...addedNames],
    pendingTagName,
  });
});

it("keeps an over-long name and the names after it in the input", () => {
  const pendingTagName = `${"a".repeat(41)}, zen,`;
  expect(parseTagInput([], `art, ${pendingTagName}`)).toEqual({
    tagNames: ["art"],
    pendingTagName,
  });
});

it("leaves out a leading hash sign", () => {
  expect(parseTagInput([], "#life, #lo")).toEqual({ tagNames: ["life"], pendingTagName: "lo" });
});
