import { randomUUID } from "node:crypto";
import type { NewQuoteFields } from "@/types/forms";
import type { AIInterpretation, Quote, Reflection, Tag } from "@/types/records";

/** Noon of Saturday 9 January 2027 in the tests' time zone. */
export const NOW = new Date("2027-01-09T17:00:00.000Z");

const CREATED_AT = "2027-01-01T17:00:00.000Z";

export function createQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: randomUUID(),
    text: "Forever is composed of nows.",
    isFavorite: false,
    tagIds: [],
    captureMethod: "typed",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    revisitCount: 0,
    editIds: [randomUUID()],
    ...overrides,
  };
}

export function createTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: randomUUID(),
    name: "time",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createReflection(overrides: Partial<Reflection> = {}): Reflection {
  return {
    id: randomUUID(),
    quoteId: randomUUID(),
    body: "A first thought.",
    entryDate: "2027-01-01",
    origin: "user",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    editIds: [randomUUID()],
    ...overrides,
  };
}

export function createInterpretation(overrides: Partial<AIInterpretation> = {}): AIInterpretation {
  return {
    id: randomUUID(),
    quoteId: randomUUID(),
    kind: "summary",
    content: "A generated summary.",
    createdAt: CREATED_AT,
    sourceUpdatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createQuoteFields(overrides: Partial<NewQuoteFields> = {}): NewQuoteFields {
  return {
    text: "Slow is smooth",
    author: "",
    source: "",
    sourceLocation: "",
    tagNames: [],
    isFavorite: false,
    note: "",
    captureMethod: "typed",
    ...overrides,
  };
}
