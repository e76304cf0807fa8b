import {
  MAX_AUTHOR_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_REFLECTION_LENGTH,
  MAX_SOURCE_LENGTH,
  MAX_SOURCE_LOCATION_LENGTH,
  MAX_TAG_LENGTH,
} from "@/constants/limits";
import type { JournalRecord } from "@/types/records";
import { buildRecords, type SampleQuote } from "./buildRecords";

const TAG_COUNT = 30;

const OVERFLOW_QUOTES: SampleQuote[] = [
  {
    text: repeatToLength(
      "It was the best of times, it was the worst of times, it was the age of wisdom, it was the age of foolishness. ",
      MAX_QUOTE_LENGTH,
    ),
    author: repeatToLength("Charles John Huffam Dickens, ", MAX_AUTHOR_LENGTH),
    source: repeatToLength(
      "A Tale of Two Cities: A Story of the French Revolution; ",
      MAX_SOURCE_LENGTH,
    ),
    sourceLocation: repeatToLength("Book the First, chapter 1, ", MAX_SOURCE_LOCATION_LENGTH),
    tagNames: [
      repeatToLength("a tag with a very long name ", MAX_TAG_LENGTH),
      ...Array.from({ length: TAG_COUNT - 1 }, (_, index) => `topic ${index + 1}`),
    ],
    isFavorite: true,
    ageInDays: 0,
    reflections: [
      {
        body: repeatToLength("I keep coming back to this opening. ", MAX_REFLECTION_LENGTH),
        ageInDays: 0,
      },
    ],
  },
  {
    text: "أعز مكان في الدنى سرج سابح\nوخير جليس في الزمان كتاب",
    author: "المتنبي",
    source: "ديوان المتنبي",
    tagNames: ["قراءة"],
    ageInDays: 1,
    reflections: [{ body: "كان جدي يردد هذا البيت كل مساء.", ageInDays: 1 }],
  },
  {
    text: "ゆく河の流れは絶えずして、しかももとの水にあらず。よどみに浮かぶうたかたは、かつ消えかつ結びて、久しくとどまりたるためしなし。",
    author: "鴨長明",
    source: "方丈記",
    tagNames: ["無常"],
    ageInDays: 2,
  },
  {
    text: [
      "I will arise and go now, and go to Innisfree,",
      "And a small cabin build there, of clay and wattles made;",
      "Nine bean rows will I have there, a hive for the honey bee,",
      "And live alone in the bee-loud glade.",
      "",
      "And I shall have some peace there, for peace comes dropping slow,",
      "Dropping from the veils of the morning to where the cricket sings;",
      "There midnight’s all a glimmer, and noon a purple glow,",
      "And evening full of the linnet’s wings.",
    ].join("\n"),
    author: "W. B. Yeats",
    source: "The Lake Isle of Innisfree",
    ageInDays: 3,
  },
  { text: repeatToLength("OneWordWithNoBreakOpportunity", 200), ageInDays: 4 },
  {
    text: "A foolish consistency is the hobgoblin of little minds.",
    author: "Ralph Waldo Emerson",
    source: "Self-Reliance",
    ageInDays: 5,
    reflections: [
      {
        body: "A foolish consistency is the hobgoblin of little minds, adored by little statesmen and philosophers and divines.",
        origin: "syncConflict",
        ageInDays: 5,
      },
    ],
  },
  {
    text: "The mass of men lead lives of quiet desperation.",
    author: "Henry David Thoreau",
    source: "Walden",
    isDeleted: true,
    ageInDays: 6,
    reflections: [
      { body: "Written on the tablet, after the phone deleted the quote.", ageInDays: 1 },
    ],
  },
];

/** Returns records that stress layouts: fields at their limits, other scripts, and sync edge cases. */
export function createOverflowRecords(now: Date): JournalRecord[] {
  return buildRecords(OVERFLOW_QUOTES, now);
}

/** The result ends in a period, so that trimming does not change its length. */
function repeatToLength(text: string, length: number): string {
  return `${text.padEnd(length - 1, text)}.`;
}
