import { normalizeText } from "@/services/text/normalizeText";

/** Returns `normalizeText` with a cache, because authors and sources recur. */
export function createNameNormalizer(): (name?: string) => string {
  const keysByName = new Map<string, string>();
  return (name = "") => {
    let key = keysByName.get(name);
    if (key === undefined) {
      key = normalizeText(name);
      keysByName.set(name, key);
    }
    return key;
  };
}
