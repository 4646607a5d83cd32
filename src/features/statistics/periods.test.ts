import { getPeriod, listBucketDays, shiftPeriod } from "./periods";

const SUNDAY = new Date(2027, 0, 3, 23, 59);

it("starts a week on Monday", () => {
  expect(getPeriod("week", SUNDAY).firstDay).toBe("2026-12-28");
});

it("shifts a month across a year", () => {
  expect(shiftPeriod(getPeriod("month", SUNDAY), -1).firstDay).toBe("2026-12-01");
});

it.each([
  ["week", 7],
  ["month", 29],
  ["year", 12],
] as const)("divides a %s into %i buckets", (kind, expectedCount) => {
  const period = getPeriod(kind, new Date(2028, 1, 10));
  expect(listBucketDays(period, [], SUNDAY)).toHaveLength(expectedCount);
});

it("spans all time from the first year with rides to the current one", () => {
  const days = listBucketDays(getPeriod("all", SUNDAY), ["2021-01-01"], SUNDAY);
  expect([days[0], days.at(-1), days.length]).toEqual(["2021-01-01", "2027-01-01", 7]);
});
