import { z } from "zod";
import { readValue, serializeValue } from "@/services/storage/storedValue";
import type { KeyValueStorage } from "@/types/storage";
import type { QuantizedVector } from "./quantizedVector";

// The value is ASCII, so its length is its size in bytes.
const MAX_VALUE_LENGTH = 1_000_000;

export interface QuoteVector extends QuantizedVector {
  quoteId: string;
  /** `hashText` of the embedded text. */
  textHash: number;
  language: string;
  revision: number;
}

const bucketSchema = z.array(
  z.object({
    quoteId: z.string(),
    textHash: z.number(),
    language: z.string(),
    revision: z.number(),
    norm: z.number().positive(),
    values: z.string().min(1).transform(decodeBase64),
  }),
);

/** Resolves to no vectors when the value is missing or unreadable: they can be computed again. */
export async function readVectorBucket(
  storage: KeyValueStorage,
  bucketIndex: number,
): Promise<QuoteVector[]> {
  try {
    return bucketSchema.parse((await readValue(storage, getBucketKey(bucketIndex))) ?? []);
  } catch {
    return [];
  }
}

/** Rejects instead of writing a value above `MAX_VALUE_LENGTH`. */
export async function writeVectorBucket(
  storage: KeyValueStorage,
  bucketIndex: number,
  vectors: QuoteVector[],
): Promise<void> {
  const value = serializeValue(
    vectors.map((vector) => ({ ...vector, values: encodeBase64(vector.values) })),
  );
  if (value.length > MAX_VALUE_LENGTH) {
    throw new Error(`Vector bucket ${bucketIndex} exceeds ${MAX_VALUE_LENGTH} bytes.`);
  }
  await storage.writeValues([[getBucketKey(bucketIndex), value]]);
}

function getBucketKey(bucketIndex: number): string {
  return `keepline:vectors:${bucketIndex}`;
}

function encodeBase64(values: Int8Array): string {
  // A spread would run the array's iterator, which is several times slower.
  return btoa(Reflect.apply(String.fromCharCode, undefined, new Uint8Array(values)));
}

function decodeBase64(base64: string): Int8Array {
  const bytes = atob(base64);
  const values = new Int8Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) values[index] = bytes.charCodeAt(index);
  return values;
}
