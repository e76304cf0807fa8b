import plist from "@expo/plist";
import { readFileSync } from "node:fs";

export function readPlist(filePath: string): Record<string, unknown> {
  // The parser returns objects without a prototype, which assert.deepEqual treats as different.
  return structuredClone(plist.parse(readFileSync(filePath, "utf8")));
}
