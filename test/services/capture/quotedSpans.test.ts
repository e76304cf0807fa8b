import { findQuotedSpans, stripEnclosingQuotationMarks } from "@/services/capture/quotedSpans";

function findQuotedTexts(text: string) {
  return findQuotedSpans(text).map((span) => text.slice(span.openIndex + 1, span.closeIndex));
}

it.each(["“Go.”", '"Go."', '“Go."', "‘Go.’", "« Go. »", "„Go.“", "»Go.«", "「Go.」"])(
  "strips the marks of %s",
  (text) => expect(stripEnclosingQuotationMarks(text)).toBe("Go."),
);

it("keeps the marks of two separate quotations", () => {
  const text = "“Go,” she said, “now.”";
  expect(stripEnclosingQuotationMarks(text)).toBe(text);
});

it("does not close a span at an apostrophe", () => {
  expect(findQuotedTexts("‘It’s the birds’ hour.’ He left.")).toEqual(["It’s the birds’ hour."]);
});

it("does not open a span at an elision", () => {
  expect(findQuotedTexts("'Tis the dogs' dinner")).toEqual([]);
});

it("returns only the outer span of nested quotations", () => {
  expect(findQuotedTexts("“Say “yes” once.”")).toEqual(["Say “yes” once."]);
});

it("reads a mark repeated at the start of a paragraph as the same quotation", () => {
  expect(findQuotedTexts("“One.\n\n“Two.”")).toEqual(["One.\n\n“Two."]);
});

it("finds no span between bullets that were recognised as guillemets", () => {
  expect(findQuotedSpans("« Call the dentist\n» Water the fern")).toEqual([]);
});
