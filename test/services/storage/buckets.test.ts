import { deriveId } from "@/services/journal/deriveId";
import { getBucketIndex, parseBucket, serializeBucket } from "@/services/storage/buckets";
import { createReflection } from "@/test/factories";
import type { StoredRecord } from "@/types/records";

function createBucket(body: string, recordCount = 1): StoredRecord[] {
  return Array.from({ length: recordCount }, () => ({
    type: "reflection",
    data: createReflection({ body }),
    isDirty: true,
  }));
}

// A changed index would store the next version of a record beside the old one.
it.each([
  ["00000000-0000-0000-0000-000000000000", 209],
  ["b8a1abcd-1a69-46c7-8da4-f9fc3c6da5d7", 242],
  ["1710cf53-27ac-435a-ba97-c643656412a9", 246],
])("keeps the id %s in bucket %i", (id, expectedIndex) => {
  expect(getBucketIndex(id)).toBe(expectedIndex);
});

it("uses all 256 buckets", () => {
  const ids = Array.from({ length: 5_000 }, (_, index) => deriveId("quote", String(index)));
  expect(new Set(ids.map(getBucketIndex)).size).toBe(256);
});

it("preserves control characters and lone surrogates through UTF-8", () => {
  const bucket = createBucket(' "\\\u0000\u2028\ud83c 🌊\r\n ');
  expect(parseBucket(Buffer.from(serializeBucket(bucket)).toString())).toEqual(bucket);
});

it("accepts a bucket just below 1 MB", () => {
  expect(parseBucket(serializeBucket(createBucket("a".repeat(10_000), 95)))).toHaveLength(95);
});

it("refuses a bucket above 1 MB, counted in UTF-8 bytes", () => {
  expect(() => serializeBucket(createBucket("語".repeat(10_000), 34))).toThrow("exceeds");
});
