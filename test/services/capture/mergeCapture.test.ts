import { mergeCapture } from "@/services/capture/mergeCapture";
import { createQuoteFields } from "@/test/factories";
import type { CapturedQuote, NewQuoteFields } from "@/types/forms";

const CAPTURE: CapturedQuote = {
  text: "I am no bird.",
  author: "Charlotte Brontë",
  source: "Jane Eyre",
  sourceLocation: "p. 72",
  captureMethod: "pasted",
};

function applyCapture(typedFields: Partial<NewQuoteFields>, capture = CAPTURE) {
  const values = createQuoteFields({ text: "", ...typedFields });
  return { ...values, ...mergeCapture(values, capture) };
}

it("fills an empty form", () => {
  expect(applyCapture({})).toMatchObject(CAPTURE);
});

it("appends the text to typed text", () => {
  expect(applyCapture({ text: "Typed.\n" }).text).toBe("Typed.\n\nI am no bird.");
});

it("keeps the typed fields when the capture has only text", () => {
  const typedFields = { author: "Ada", source: "Notes", tagNames: ["craft"], note: "A note." };
  const values = applyCapture(typedFields, { text: "Scanned.", captureMethod: "camera" });
  expect(values).toMatchObject(typedFields);
});

it.each([{ author: "charlotte bronte" }, { sourceLocation: "72" }])(
  "fills the other fields when the typed %j agrees with the capture",
  (typedFields) => {
    expect(applyCapture(typedFields)).toMatchObject({ ...CAPTURE, ...typedFields });
  },
);

it("keeps a conflicting attribution in the text", () => {
  expect(applyCapture({ author: "Ada" })).toMatchObject({
    text: "“I am no bird.” — Charlotte Brontë, Jane Eyre, p. 72",
    author: "Ada",
    source: "",
  });
});

it("does not truncate text above the length limit", () => {
  expect(applyCapture({}, { ...CAPTURE, text: "a".repeat(6_000) }).text).toHaveLength(6_000);
});
