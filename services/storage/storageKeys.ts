// Android cannot read a value above 2 MB, and one key per record loads in quadratic time.
const BUCKET_COUNT = 256;

export const BUCKET_KEYS = Array.from(
  { length: BUCKET_COUNT },
  (_, bucketIndex) => `keepline:records:${bucketIndex}`,
);
export const SETTINGS_KEY = "keepline:settings";
export const DRAFTS_KEY = "keepline:drafts";
