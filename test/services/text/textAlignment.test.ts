import { getTextAlignment } from "@/services/text/textAlignment";

it.each([
  ["Hebrew", "אם לא עכשיו"],
  ["Arabic after a number, an emoji and a quotation mark", "1. 🌙 «العلم نور» said Ada"],
  ["Arabic presentation forms, as copied from a PDF", "\ufee7\ufeee\ufead"],
])("aligns %s to the right", (_description, text) => {
  expect(getTextAlignment(text)).toBe("right");
});

it.each(["Peace is שלום", "Мир سلام", "平和 שלום", "शांति سلام", "1984", ""])(
  "leaves %j to the platform",
  (text) => {
    expect(getTextAlignment(text)).toBe("auto");
  },
);
