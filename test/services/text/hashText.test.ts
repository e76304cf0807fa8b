import { hashText } from "@/services/text/hashText";

it.each([
  ["", 0x811c9dc5],
  ["a", 0xe40c292c],
  ["foobar", 0xbf9cf968],
])("returns the FNV-1a test vector for %j", (text, expectedHash) => {
  expect(hashText(text)).toBe(expectedHash);
});
