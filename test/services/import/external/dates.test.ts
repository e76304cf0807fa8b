import type { DateOrder } from "@/services/import/external/externalFile";
import { parseDate } from "@/services/import/external/parseDate";
import { AmbiguousDateOrderError } from "@/services/import/ImportFileError";
import { parseExternalFile } from "@/services/import/parseExternalFile";

const JANUARY_2 = "2024-01-02T17:00:00.000Z";
const FEBRUARY_1 = "2024-02-01T17:00:00.000Z";

function parseDateColumn(dates: string[], dateOrder?: DateOrder) {
  const rows = dates.map((date, index) => `Quote ${index};${date}`);
  return parseExternalFile(["quote;date", ...rows].join("\n"), { dateOrder });
}

describe("parseDate", () => {
  // prettier-ignore
  it.each([
    "2024-01-31", "2024/1/31", "31/01/2024", "1/31/24", "31.01.2024", "31 Jan 2024", "31-Jan-24",
    "January 31st, 2024", "45322",
  ])("reads %s as local noon", (text) => {
    expect(parseDate(text)).toBe("2024-01-31T17:00:00.000Z");
  });

  it.each([
    "2024-01-31T05:30:00Z",
    "2024-01-31T05:30:00.000Z",
    "2024-01-31T05:30:00.0Z",
    "2024-01-31 05:30:00+00:00",
    "2024-01-31 05:30:00.000999+00:00",
    "2024-01-31 11:00:00+05:30",
    "2024-01-30T21:30:00-0800",
    "2024-01-31 00:30",
    "1/31/2024 12:30 AM",
    "Wed, 31 Jan 2024 05:30:00 GMT",
    "2024年1月31日星期三 上午12:30:00",
    "1706679000",
    "1706679000000",
  ])("reads the time of %s", (text) => {
    expect(parseDate(text)).toBe("2024-01-31T05:30:00.000Z");
  });

  it("reads seconds that follow a unit of minutes", () => {
    expect(parseDate("31 de janeiro de 2024 07h30min15s GMT+02:00")).toBe(
      "2024-01-31T05:30:15.000Z",
    );
  });

  it("reads a UTC timestamp on every day of a leap year", () => {
    const timestamps = Array.from({ length: 366 }, (_, index) =>
      new Date(Date.UTC(2024, 0, index + 1, 23, 59, 59, 250)).toISOString(),
    );
    expect(timestamps.map((text) => parseDate(text))).toEqual(timestamps);
  });

  it.each([
    "2023-02-29",
    "2023-02-29T05:30:00Z",
    "2024-04-31T05:30:00Z",
    "2024-01-31T05:60:00Z",
    "2024-13-01",
    "2024-00-10",
    "2024-01-31 25:00",
    "1854",
    "soon",
    "01/02/2024",
  ])("returns undefined for %s", (text) => {
    expect(parseDate(text)).toBeUndefined();
  });
});

describe("date columns", () => {
  it.each([
    ["25/03/2024", FEBRUARY_1],
    ["03/25/2024", JANUARY_2],
  ])("takes the order from the later row %s", (date, expectedDate) => {
    expect(parseDateColumn(["01/02/2024", date]).quotes[0].createdAt).toBe(expectedDate);
  });

  it.each([
    ["no row settles", ["03/03/2024", "01/02/2024"]],
    ["rows disagree on", ["25/03/2024", "03/25/2024", "01/02/2024"]],
  ])("throws with an example if %s the order", (_, dates) => {
    expect(() => parseDateColumn(dates)).toThrow(AmbiguousDateOrderError);
    expect(() => parseDateColumn(dates)).toThrow(
      expect.objectContaining({ exampleValue: "01/02/2024" }),
    );
  });

  it.each([
    ["dayFirst", FEBRUARY_1],
    ["monthFirst", JANUARY_2],
  ] as const)("applies the option %s", (dateOrder, expectedDate) => {
    expect(parseDateColumn(["01/02/2024"], dateOrder).quotes[0].createdAt).toBe(expectedDate);
  });

  it("imports a quote with an unreadable date, and reports the date", () => {
    expect(parseDateColumn(["soon"])).toMatchObject({
      quotes: [{ createdAt: undefined }],
      invalid: [],
      omissions: [{ label: "Row 2", reason: "Imported without its date: “soon” is unreadable." }],
    });
  });
});
