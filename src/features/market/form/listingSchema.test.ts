import { buildListing } from "@/testing/fakeListings";

import { convertListingToValues, listingSchema, suggestPriceKrw } from "./listingSchema";

const VALID_VALUES = convertListingToValues(buildListing(), "en");

function listInvalidFields(changes: object) {
  const result = listingSchema.safeParse({ ...VALID_VALUES, ...changes });
  return [...new Set(result.error?.issues.map(({ path }) => path[0]))];
}

it.each([
  ["priceKrw", "0"],
  ["priceKrw", "1,000,000,001"],
  ["mileageKm", "-1"],
  ["mileageKm", "1000000"],
  ["year", "1949"],
  ["year", String(new Date().getFullYear() + 2)],
  ["photos", []],
  ["brand", " "],
  ["region", null],
  ["accidentDeclaration", null],
])("refuses %s %j", (field, value) => {
  expect(listInvalidFields({ [field]: value })).toEqual([field]);
});

it.each([
  { priceKrw: "1", mileageKm: "0", year: "1950" },
  { priceKrw: "10억", mileageKm: "999,999 km", year: String(new Date().getFullYear() + 1) },
])("accepts the bounds %j", (bounds) => {
  expect(listInvalidFields(bounds)).toEqual([]);
});

it("requires a repair's history, also while another field is invalid", () => {
  const changes = { accidentDeclaration: "repaired", accidentHistory: " ", priceKrw: "" };

  expect(listInvalidFields(changes)).toEqual(["priceKrw", "accidentHistory"]);
});

it.each([
  ["850", 8_500_000],
  ["1,250", 12_500_000],
  ["850만", null],
  ["0", null],
  ["", null],
])("suggests for the price %j: %j", (text, expectedKrw) => {
  expect(suggestPriceKrw(text)).toBe(expectedKrw);
});

it("shows a known brand in Hangul when a Korean seller edits a listing", () => {
  const listing = buildListing({ brand: "Honda", brandKo: "혼다" });

  expect(convertListingToValues(listing, "ko").brand).toBe("혼다");
});
