import { addDays } from "date-fns/addDays";
import { createSampleRecords } from "@/dev/samples/sampleRecords";
import { NOW } from "@/test/factories";
import { selectData } from "./selectData";

it("keeps its ids on another day", () => {
  const getIds = (now: Date) => createSampleRecords(now).map(({ data }) => data.id);

  expect(getIds(addDays(NOW, 10))).toEqual(getIds(NOW));
});

it("dates the first quote one day before now", () => {
  const [quote] = selectData(createSampleRecords(NOW), "quote");

  expect(quote).toMatchObject({ source: "Walden", createdAt: "2027-01-08T17:00:00.000Z" });
});
