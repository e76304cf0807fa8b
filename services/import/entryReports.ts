import { createExcerpt } from "@/services/text/createExcerpt";
import type { RecordType } from "@/types/records";

const MAX_EXCERPT_WIDTH = 40;

export const SKIP_REASONS = {
  present: "Already in your journal.",
  notNewer: "Your journal’s version is kept, because this one is not newer.",
  deletedInJournal: "You deleted this quote, so it stays deleted.",
  deletedInFile: "Marked as deleted in the file.",
  repeated: "Appears more than once in the file.",
};

const RECORD_NAMES: Record<RecordType, string> = {
  quote: "Quote",
  tag: "Tag",
  reflection: "Reflection",
  interpretation: "AI Interpretation",
};

/** Names a record for the user: `Quote 3, “Slow is smooth”`. `position` is 1-based. */
export function formatRecordLabel(type: RecordType, text: string, position?: number): string {
  const name = position ? `${RECORD_NAMES[type]} ${position}` : RECORD_NAMES[type];
  const excerpt = createExcerpt(text, MAX_EXCERPT_WIDTH);
  return excerpt ? `${name}, “${excerpt}”` : name;
}
