import { MAX_QUOTE_LENGTH } from "@/constants/limits";
import {
  pickUniform,
  pickZipf,
  sampleGeometric,
  sampleLogNormal,
  type GetRandom,
} from "./distributions";
import { generatePseudoword, generateVocabulary } from "./vocabulary";

const LENGTH_SIGMA = 0.75;
// Leaves room for the last word and the punctuation.
const MAX_TARGET_LENGTH = MAX_QUOTE_LENGTH - 50;
const MIN_SENTENCE_LENGTH = 30;
const MAX_SENTENCE_LENGTH = 170;

const COMMA_PROBABILITY = 0.07;
const DASH_PROBABILITY = 0.004;
const QUOTED_SENTENCE_SHARE = 0.05;
const QUESTION_SHARE = 0.06;
const ACCENTED_NAME_SHARE = 0.04;

/** Generates text with the statistics of English prose, and no meaning. */
export class TextGenerator {
  private readonly getRandom: GetRandom;
  private readonly vocabulary: string[];

  constructor(getRandom: GetRandom) {
    this.getRandom = getRandom;
    this.vocabulary = generateVocabulary(getRandom);
  }

  generatePassage(meanLength: number): string {
    const sentences: string[] = [];
    let remainingLength = Math.min(
      sampleLogNormal(meanLength, LENGTH_SIGMA, this.getRandom),
      MAX_TARGET_LENGTH,
    );
    while (remainingLength > 0) {
      const length =
        MIN_SENTENCE_LENGTH + this.getRandom() * (MAX_SENTENCE_LENGTH - MIN_SENTENCE_LENGTH);
      const isLastSentence = remainingLength < length + MIN_SENTENCE_LENGTH;
      const sentence = this.generateSentence(isLastSentence ? remainingLength : length);
      sentences.push(sentence);
      remainingLength -= sentence.length + 1;
    }
    return sentences.join(" ");
  }

  generateAuthor(): string {
    const generateName = (): string =>
      capitalizeWord(generatePseudoword(ACCENTED_NAME_SHARE, this.getRandom));
    return `${generateName()} ${generateName()}`;
  }

  generateTitle(): string {
    const leadingWords = Array.from({ length: sampleGeometric(1.5, this.getRandom) }, () =>
      this.pickWord(),
    );
    return [...leadingWords, this.pickRareWord()].map(capitalizeWord).join(" ");
  }

  generateTagNames(tagCount: number): string[] {
    const names = new Set<string>();
    while (names.size < tagCount) {
      const word = this.pickWord();
      // Short words are mostly articles, pronouns and prepositions.
      if (word.length > 5) names.add(word);
    }
    return [...names];
  }

  private generateSentence(minLength: number): string {
    let sentence = capitalizeWord(this.pickWord());
    while (sentence.length < minLength) sentence += this.pickSeparator() + this.pickWord();
    sentence += this.getRandom() < QUESTION_SHARE ? "?" : ".";
    return this.getRandom() < QUOTED_SENTENCE_SHARE ? `“${sentence}”` : sentence;
  }

  private pickSeparator(): string {
    const value = this.getRandom();
    if (value < DASH_PROBABILITY) return "—";
    return value < DASH_PROBABILITY + COMMA_PROBABILITY ? ", " : " ";
  }

  private pickWord(): string {
    return pickZipf(this.vocabulary, this.getRandom);
  }

  private pickRareWord(): string {
    return pickUniform(this.vocabulary, this.getRandom);
  }
}

function capitalizeWord(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}
