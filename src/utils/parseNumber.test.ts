import fc from "fast-check";

import { formatPrice } from "./formatNumber";
import { parseNumber } from "./parseNumber";

it.each([
  ["8,500,000", 8_500_000],
  ["850만", 8_500_000],
  [" 850 만 원 ", 8_500_000],
  ["₩8,500,000", 8_500_000],
  ["1,250만원", 12_500_000],
  ["1억 2천만", 120_000_000],
  ["1.1억", 110_000_000],
  ["천만원", 10_000_000],
  ["8백5십만", 8_500_000],
  ["1만 2천", 12_000],
  ["８，５００，０００", 8_500_000],
  ["\u202a12,480\u202c", 12_480],
  ["1만 5원", 10_005],
  ["1만 500", 10_500],
  ["12.35", 12.35],
  ["12,480 km", 12_480],
  ["0", 0],
  ["-5", -5],
])("parses %j as %d", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each([
  "",
  "원",
  "abc",
  "12,5",
  "1.2.3",
  "12 34",
  "1e5",
  "0x10",
  "5만 3억",
  "1억 2천",
  "1만5",
  "2천5",
  "8백5만",
  "9".repeat(20),
])("returns null for %j", (text) => {
  expect(parseNumber(text)).toBeNull();
});

it("parses every formatted price back to its value", () => {
  fc.assert(
    fc.property(
      fc.nat(99_999_999),
      fc.constantFrom("en" as const, "ko" as const),
      (priceKrw, language) => {
        expect(parseNumber(formatPrice(priceKrw, language))).toBe(priceKrw);
      },
    ),
    { seed: 1 },
  );
});
