import { generateRecords } from "@/dev/samples/generateRecords";
import { createOverflowRecords } from "@/dev/samples/overflowRecords";
import { createSampleRecords } from "@/dev/samples/sampleRecords";
import { quoteSchema } from "@/services/journal/schemas/quote";
import { reflectionSchema } from "@/services/journal/schemas/reflection";
import { tagSchema } from "@/services/journal/schemas/tag";
import { NOW } from "@/test/factories";
import { selectData } from "./selectData";

describe.each([
  ["sample", createSampleRecords(NOW)],
  ["overflow", createOverflowRecords(NOW)],
  ["generated", generateRecords({ quoteCount: 1_000, seed: 1, now: NOW })],
])("%s records", (_name, records) => {
  const quotes = selectData(records, "quote");

  it.each([
    ["quote", quoteSchema],
    ["tag", tagSchema],
    ["reflection", reflectionSchema],
  ] as const)("pass the %s schema unchanged", (type, schema) => {
    const dataList = selectData(records, type);

    expect(dataList.map((data) => schema.parse(data))).toEqual(dataList);
  });

  it("have distinct ids", () => {
    expect(new Set(records.map(({ data }) => data.id)).size).toBe(records.length);
  });

  it("are not dated in the future", () => {
    expect(records.filter(({ data }) => data.createdAt > NOW.toISOString())).toEqual([]);
  });

  it("refer only to existing tags", () => {
    const tagIds = new Set(selectData(records, "tag").map(({ id }) => id));

    expect(quotes.flatMap((quote) => quote.tagIds).filter((id) => !tagIds.has(id))).toEqual([]);
  });

  it("attach each reflection to a quote that already existed", () => {
    const orphanedReflections = selectData(records, "reflection").filter(
      ({ quoteId, createdAt }) =>
        !quotes.some((quote) => quote.id === quoteId && quote.createdAt <= createdAt),
    );

    expect(orphanedReflections).toEqual([]);
  });
});
