import { MAX_RESPONSE_TOKENS } from "@/services/interpretation/contextWindow";
import { generateSummary } from "@/services/interpretation/generateSummary";
import { FakeLocalModel } from "@/test/fakeLocalModel";

const CONTEXT_TOKENS = 4_096;
const INSTRUCTION_TOKENS = 350;
const QUOTE_TEXT = "Slow is smooth";
const LONG_TIMELINE = Array.from({ length: 30 }, (_, index) => `Entry ${index}. `.repeat(100));

function createModel() {
  const model = new FakeLocalModel();
  const spy = jest.spyOn(model, "summariseReflections");
  spy.mockImplementation(async () => `Summary ${spy.mock.calls.length}`);
  return { model, spy, listInputs: () => spy.mock.calls.map(([texts]) => texts) };
}

it("summarises a short timeline in one request", async () => {
  const { model, spy } = createModel();
  await generateSummary(model, ["First.", "Second."], QUOTE_TEXT);
  expect(spy.mock.calls).toEqual([[["First.", "Second."], QUOTE_TEXT]]);
});

it("sends every reflection of a long timeline, in order", async () => {
  const { model, listInputs } = createModel();
  await generateSummary(model, LONG_TIMELINE, QUOTE_TEXT);
  expect(listInputs().slice(0, -1).flat()).toEqual(LONG_TIMELINE);
});

it("returns the summary of the partial summaries", async () => {
  const { model, listInputs } = createModel();
  const summary = await generateSummary(model, ["a".repeat(2_000), "b".repeat(2_000)], QUOTE_TEXT);
  expect(listInputs()[2]).toEqual(["Summary 1", "Summary 2"]);
  expect(summary).toBe("Summary 3");
});

it("fits every request to the context window at one token per byte", async () => {
  const { model, spy } = createModel();
  spy.mockResolvedValue("结".repeat(MAX_RESPONSE_TOKENS));
  await generateSummary(model, Array(5).fill("思".repeat(10_000)), "道".repeat(5_000));
  const byteCounts = spy.mock.calls.map((request) => Buffer.byteLength(JSON.stringify(request)));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(
    CONTEXT_TOKENS - INSTRUCTION_TOKENS - MAX_RESPONSE_TOKENS,
  );
});

it("rejects an empty timeline", async () => {
  const { model } = createModel();
  await expect(generateSummary(model, [], QUOTE_TEXT)).rejects.toThrow("at least one reflection");
});

it("rejects when the summary of one part is empty", async () => {
  const { model, spy } = createModel();
  spy.mockResolvedValueOnce("Summary 1").mockResolvedValueOnce(" \n");
  await expect(generateSummary(model, LONG_TIMELINE, QUOTE_TEXT)).rejects.toThrow("empty summary");
});

it.each(["Sorry, I can't help with that.", "I’m sorry, but no.", "I cannot summarise this."])(
  "rejects the refusal %j",
  async (response) => {
    const { model, spy } = createModel();
    spy.mockResolvedValue(response);
    await expect(generateSummary(model, ["First."], QUOTE_TEXT)).rejects.toThrow("refused");
  },
);

it("accepts a summary that mentions an apology", async () => {
  const { model, spy } = createModel();
  spy.mockResolvedValue("You learned to say I'm sorry.");
  expect(await generateSummary(model, ["First."], QUOTE_TEXT)).toBe(
    "You learned to say I'm sorry.",
  );
});

it("rejects when the partial summaries do not shrink", async () => {
  const { model, spy } = createModel();
  spy.mockImplementation(async (texts) => texts.join(""));
  await expect(generateSummary(model, LONG_TIMELINE, QUOTE_TEXT)).rejects.toThrow("not shorter");
});
