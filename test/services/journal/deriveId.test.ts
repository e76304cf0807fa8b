import { validate } from "uuid";
import { deriveId } from "@/services/journal/deriveId";

it("returns the same id in every release", () => {
  expect(deriveId("tag", "time")).toBe("4006d851-328f-830a-88af-4cfc4fb7d080");
});

it("returns a valid UUID", () => {
  expect(validate(deriveId("quote", "Forever is composed of nows."))).toBe(true);
});

it("depends on the boundaries between parts", () => {
  expect(deriveId("ab", "c")).not.toBe(deriveId("a", "bc"));
});

it("distinguishes lone surrogates", () => {
  expect(deriveId("\ud83d")).not.toBe(deriveId("\ud83e"));
});
