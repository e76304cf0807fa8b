import { timestampSchema } from "@/services/journal/schemas/fields";
import { quoteFormSchema, reflectionFormSchema } from "@/services/journal/schemas/forms";
import { quoteSchema } from "@/services/journal/schemas/quote";
import { createQuote, createQuoteFields } from "@/test/factories";

function parseQuoteForm(changes: object) {
  return quoteFormSchema.safeParse({ ...createQuoteFields(), pendingTagName: "", ...changes });
}

describe.each([
  ["text", 5_000, "The quote is longer than 5,000 characters."],
  ["author", 200, "The author is longer than 200 characters."],
  ["source", 300, "The source is longer than 300 characters."],
  ["sourceLocation", 50, "The page is longer than 50 characters."],
  ["pendingTagName", 40, "The tag is longer than 40 characters."],
  ["note", 10_000, "The note is longer than 10,000 characters."],
])("the quote form's %s", (name, maxLength, message) => {
  it(`accepts ${maxLength} code points, and trims them`, () => {
    const value = "🌊".repeat(maxLength);
    expect(parseQuoteForm({ [name]: ` ${value}\n` }).data).toHaveProperty(name, value);
  });

  it("rejects one more, with a message that names the limit", () => {
    const { error } = parseQuoteForm({ [name]: "a".repeat(maxLength + 1) });
    expect(error?.issues).toMatchObject([{ path: [name], message }]);
  });
});

it.each(["", " \n\t", "\u00a0\u3000"])("rejects the blank quote text %j", (text) => {
  const { error } = parseQuoteForm({ text });
  expect(error?.issues).toMatchObject([{ message: "The quote can’t be empty." }]);
});

it("accepts a reflection of the maximum length on a leap day", () => {
  const values = { body: "🌊".repeat(10_000), entryDate: "2028-02-29" };
  expect(reflectionFormSchema.parse(values)).toEqual(values);
});

it.each([
  ["a blank body", { body: " " }],
  ["an over-long body", { body: "a".repeat(10_001) }],
  ["a day that does not exist", { entryDate: "2027-02-29" }],
  ["a timestamp as entryDate", { entryDate: "2027-01-09T00:00:00Z" }],
])("rejects a reflection with %s", (_description, changes) => {
  const { error } = reflectionFormSchema.safeParse({
    body: "A",
    entryDate: "2027-01-09",
    ...changes,
  });
  expect(error?.issues).toMatchObject([{ path: Object.keys(changes) }]);
});

it.each([
  { id: "1" },
  { revisitCount: -1 },
  { revisitCount: 1.5 },
  { captureMethod: "dictated" },
  { editIds: [] },
  { createdAt: "yesterday" },
])("rejects a quote record with %j", (changes) => {
  const { error } = quoteSchema.safeParse({ ...createQuote(), ...changes });
  expect(error?.issues).toMatchObject([{ path: Object.keys(changes) }]);
});

it("converts a timestamp to UTC with milliseconds, so that timestamps compare as strings", () => {
  expect(timestampSchema.parse("2027-01-09T12:00:00-05:00")).toBe("2027-01-09T17:00:00.000Z");
});
