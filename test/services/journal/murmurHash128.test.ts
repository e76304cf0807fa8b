import { calculateMurmurHash128 } from "@/services/journal/murmurHash128";

// The expected values are from murmurhash3js-revisited, which prints each lane big-endian.
it.each([
  ["", "00000000000000000000000000000000"],
  ["a", "a794933c5556b01b5556b01b5556b01b"],
  ["0123456789abcdef", "fb7d440936aed30a48ad1d9b572b3bfd"],
  ["The quick brown fox jumps over the lazy dog", "2f1583c3ecee2c675d7bf66ce5e91d2c"],
  ["古池や蛙飛び込む水の音", "3ddbe7d8ea770424641172d6ee04a452"],
])("matches another implementation for %j", (text, expectedHash) => {
  const { buffer } = new Int32Array(calculateMurmurHash128(text));
  expect(Buffer.from(buffer).swap32().toString("hex")).toBe(expectedHash);
});

it("does not depend on the text of an earlier call", () => {
  calculateMurmurHash128("x".repeat(1_000));
  const expectedHash = calculateMurmurHash128("short");
  calculateMurmurHash128("水".repeat(5_000));
  expect(calculateMurmurHash128("short")).toEqual(expectedHash);
});
