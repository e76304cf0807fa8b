import { MAX_INPUT_BYTES } from "@/services/interpretation/contextWindow";
import { generateThemes } from "@/services/interpretation/generateThemes";
import { FakeLocalModel } from "@/test/fakeLocalModel";

const CJK_QUOTE = "千里之行，始于足下。".repeat(500);
const TWO_PART_QUOTE = "word ".repeat(1_000);

function createModel(...responses: string[][]) {
  const model = new FakeLocalModel();
  const spy = jest.spyOn(model, "generateThemes");
  for (const response of responses) spy.mockResolvedValueOnce(response);
  return { model, listInputs: () => spy.mock.calls.map(([text]) => text) };
}

it("sends all of a 5,000-character CJK quote", async () => {
  const { model, listInputs } = createModel();
  await generateThemes(model, CJK_QUOTE);
  expect(listInputs().join("")).toBe(CJK_QUOTE);
});

it("fits each part of a 5,000-character CJK quote to the context window", async () => {
  const { model, listInputs } = createModel();
  await generateThemes(model, CJK_QUOTE);
  const byteCounts = listInputs().map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_INPUT_BYTES);
});

it("returns the five highest-ranked themes of all parts", async () => {
  const { model } = createModel(["time", "loss", "home", "sea"], ["hope", "time", "work", "art"]);
  expect(await generateThemes(model, TWO_PART_QUOTE)).toEqual([
    "time",
    "hope",
    "loss",
    "home",
    "work",
  ]);
});

it("merges themes that differ in case or whitespace", async () => {
  const { model } = createModel([" inner\npeace ", "Inner Peace"]);
  expect(await generateThemes(model, "Be still.")).toEqual(["inner peace"]);
});

it("omits a theme that is too long for a tag", async () => {
  const { model } = createModel(["a".repeat(41), "stillness"]);
  expect(await generateThemes(model, "Be still.")).toEqual(["stillness"]);
});

it.each([[[]], [["", " "]]])("rejects the empty response %j", async (response) => {
  const { model } = createModel(response);
  await expect(generateThemes(model, "Be still.")).rejects.toThrow("no valid theme");
});

it("rejects a refusal", async () => {
  const { model } = createModel(["I can’t help with that."]);
  await expect(generateThemes(model, "Be still.")).rejects.toThrow("refused");
});
