import { formatDate, formatRelativeDay, formatRelativeTime } from "./formatDate";
import { formatDuration, formatStopwatch } from "./formatDuration";
import { formatDistanceKm, formatPrice, formatPriceInWords } from "./formatNumber";

const NOW = new Date(2027, 0, 10, 14, 0);

it.each([
  [0, "0.0"],
  [61_000, "61.0"],
  [142_649, "142.6"],
  [999_960, "1,000"],
  [3_912_400, "3,912"],
])("formats %d m as %s km", (distanceM, expected) => {
  expect(formatDistanceKm(distanceM)).toBe(expected);
});

it.each([
  [0, "0원", "₩0"],
  [850, "850원", "₩850"],
  [8_500_000, "850만원", "₩8,500,000"],
  [18_500, "1만 8,500원", "₩18,500"],
  [120_000_000, "1억 2,000만원", "₩120,000,000"],
])("formats %d won as %s and %s", (priceKrw, korean, english) => {
  expect([formatPrice(priceKrw, "ko"), formatPrice(priceKrw, "en")]).toEqual([korean, english]);
});

it.each([
  [850, "850 won"],
  [850_000, "850 thousand won"],
  [8_500_000, "8.5 million won"],
])("words %d won as %s", (priceKrw, expected) => {
  expect(formatPriceInWords(priceKrw, "en")).toBe(expected);
});

it.each([
  [45, "45 s", "45초"],
  [3599, "59 min", "59분"],
  [3600, "1 h", "1시간"],
  [10_080, "2 h 48 min", "2시간 48분"],
])("formats %d seconds as %s and %s", (seconds, english, korean) => {
  expect([formatDuration(seconds, "en"), formatDuration(seconds, "ko")]).toEqual([english, korean]);
});

it("pads a stopwatch's minutes and seconds", () => {
  expect(formatStopwatch(3665.9)).toBe("1:01:05");
});

it("keeps counting hours past a day", () => {
  expect(formatDuration(25 * 3600 + 300, "en")).toBe("25 h 5 min");
});

it("adds the year only to a date in another year", () => {
  expect([formatDate("2027-01-02", "en", NOW), formatDate("2026-12-31", "ko", NOW)]).toEqual([
    "2 Jan",
    "2026년 12월 31일",
  ]);
});

it.each([
  ["2027-01-10", "Today"],
  ["2027-01-09", "Yesterday"],
  ["2027-01-08", "Fri"],
  ["2027-01-03", "3 Jan"],
  ["2027-01-12", "12 Jan"],
])("formats the day %s as %s", (day, expected) => {
  expect(formatRelativeDay(day, "en", NOW)).toBe(expected);
});

it.each([
  ["2027-01-10T14:03", "방금"],
  ["2027-01-10T13:55", "5분 전"],
  ["2027-01-10T11:20", "2시간 전"],
  ["2027-01-09T09:00", "어제"],
])("formats the time %s as %s", (time, expected) => {
  expect(formatRelativeTime(time, "ko", NOW)).toBe(expected);
});
