import { MAX_TAG_LENGTH } from "@/constants/limits";
import { getTagKey } from "@/services/journal/tagGroups";
import { isWithinLength } from "@/services/text/codePoints";
import { collapseWhitespace } from "@/services/text/normalizeText";
import type { LocalModel } from "@/types/localModel";
import { MAX_INPUT_BYTES, splitTextByBytes } from "./contextWindow";
import { isRefusal } from "./refusal";

export const MAX_THEME_COUNT = 5;

/** Resolves to 1 to `MAX_THEME_COUNT` distinct themes, each of which is a valid tag name. */
export async function generateThemes(localModel: LocalModel, text: string): Promise<string[]> {
  const themeLists: string[][] = [];
  for (const part of splitTextByBytes(text, MAX_INPUT_BYTES)) {
    const response = await localModel.generateThemes(part);
    if (response.some(isRefusal)) throw new Error("The model refused to generate themes.");
    themeLists.push(response.map((theme) => collapseWhitespace(theme).trim()).filter(isTagName));
  }
  const themes = mergeThemeLists(themeLists).slice(0, MAX_THEME_COUNT);
  if (themes.length === 0) throw new Error("The model returned no valid theme.");
  return themes;
}

function isTagName(theme: string): boolean {
  return theme !== "" && isWithinLength(theme, MAX_TAG_LENGTH);
}

/** Orders the distinct themes by the sum of their reciprocal ranks in `themeLists`. */
function mergeThemeLists(themeLists: string[][]): string[] {
  const entriesByKey = new Map<string, { theme: string; score: number }>();
  for (const themes of themeLists) {
    for (const [index, theme] of themes.entries()) {
      const entry = entriesByKey.get(getTagKey(theme)) ?? { theme, score: 0 };
      entry.score += 1 / (index + 1);
      entriesByKey.set(getTagKey(theme), entry);
    }
  }
  return [...entriesByKey.values()].sort((a, b) => b.score - a.score).map(({ theme }) => theme);
}
