import { getMaxModelYear } from "../getMaxModelYear";
import { convertFiltersToForm, filterFormSchema } from "./filterForm";
import { NO_FILTERS } from "./filters";

function parseRange(name: string, min: string, max: string) {
  return filterFormSchema.safeParse({ ...convertFiltersToForm(NO_FILTERS), [name]: { min, max } });
}

it.each(["8,500,000", "850만", "850만원"])("reads the budget %s", (text) => {
  expect(parseRange("priceKrw", "", text).data?.priceKrw).toEqual({ max: 8_500_000 });
});

it.each([
  ["priceKrw", "", "1500", "priceKrw"],
  ["priceKrw", "", "cheap", "priceKrw"],
  ["displacementCc", "", "124.5", "displacementCc"],
  ["displacementCc", "1000", "500", "order"],
  ["year", "1969", "", "year"],
  ["year", "", String(getMaxModelYear() + 1), "year"],
])("refuses the %s range from '%s' to '%s'", (name, min, max, errorName) => {
  const messages = parseRange(name, min, max).error?.issues.map(({ message }) => message);

  expect(messages).toEqual([`catalog.filters.errors.${errorName}`]);
});

it("reads back the filters that it displays", () => {
  const filters = { ...NO_FILTERS, priceKrw: { min: 0, max: 15_000_000 }, year: { min: 2020 } };

  expect(filterFormSchema.parse(convertFiltersToForm(filters))).toEqual(filters);
});
