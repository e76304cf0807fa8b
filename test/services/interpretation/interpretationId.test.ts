import { randomUUID } from "node:crypto";
import {
  createInterpretationId,
  parseSourceHash,
  renewInterpretationId,
} from "@/services/interpretation/interpretationId";

const RANDOM_ID = "aaaaaaaa-bbbb-4ccc-9ddd-eeeeeeeeeeee";

it("writes the source hash into a version 8 UUID", () => {
  expect(createInterpretationId(0x1f, RANDOM_ID)).toBe("0000001f-bbbb-8ccc-9ddd-eeeeeeeeeeee");
});

it.each([0, 0xffffffff])("parses the source hash %d", (sourceHash) => {
  expect(parseSourceHash(createInterpretationId(sourceHash, RANDOM_ID))).toBe(sourceHash);
});

it("keeps the source hash in a renewed id", () => {
  const id = createInterpretationId(7, randomUUID());
  expect(renewInterpretationId(id, RANDOM_ID)).toBe(createInterpretationId(7, RANDOM_ID));
});

it("renews an id without a source hash as randomId", () => {
  expect(renewInterpretationId(randomUUID(), RANDOM_ID)).toBe(RANDOM_ID);
});
