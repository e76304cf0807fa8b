import { listReflectionTimeline } from "@/services/journal/reflectionTimeline";
import { createReflection, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

it("groups the reflections of all quotes by month and year, latest first", async () => {
  const entryDates = ["2027-01-01", "2026-01-15", "2027-01-31", "2027-01-09"];
  const reflections = entryDates.map((entryDate) => createReflection({ entryDate }));
  const { records } = await createTestJournal({ reflections });
  expect(listReflectionTimeline(records)).toMatchObject([
    { reflection: { entryDate: "2027-01-31" }, isFirstOfMonth: true, isLastOfMonth: false },
    { reflection: { entryDate: "2027-01-09" }, isFirstOfMonth: false, isLastOfMonth: false },
    { reflection: { entryDate: "2027-01-01" }, isFirstOfMonth: false, isLastOfMonth: true },
    { reflection: { entryDate: "2026-01-15" }, isFirstOfMonth: true, isLastOfMonth: true },
  ]);
});

it("omits deleted reflections", async () => {
  const reflections = [createReflection({ deletedAt: NOW.toISOString() })];
  const { records } = await createTestJournal({ reflections });
  expect(listReflectionTimeline(records)).toEqual([]);
});
