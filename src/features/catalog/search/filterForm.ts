import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import type { MotorcycleCategory } from "@/api/motorcycleCategories";
import { formatNumber } from "@/utils/formatNumber";
import { parseNumber } from "@/utils/parseNumber";

import { getMaxModelYear } from "../getMaxModelYear";
import type { ModelFilters, Range, RangeFilterName } from "./filters";

interface RangeText {
  min: string;
  max: string;
}

export type FilterFormValues = Omit<ModelFilters, RangeFilterName> &
  Record<RangeFilterName, RangeText>;

/** A smaller budget was typed in 만원 without the unit, as in "1500". */
const MIN_BUDGET_KRW = 10_000;

/** An error's message is a translation key. */
function createRangeSchema(
  isValid: (value: number) => boolean,
  errorKey: string,
): z.ZodType<Range, z.ZodTypeDef, RangeText> {
  const bound = z
    .string()
    .transform((text) => (text.trim() === "" ? undefined : parseNumber(text)))
    .pipe(z.number({ message: errorKey }).int(errorKey).refine(isValid, errorKey).optional());
  return z.object({ min: bound, max: bound }).refine(({ min = 0, max = Infinity }) => min <= max, {
    path: ["max"],
    message: "catalog.filters.errors.order",
  });
}

export const filterFormSchema = z.object({
  brands: z.array(z.string()),
  categories: z.custom<MotorcycleCategory[]>(),
  priceKrw: createRangeSchema(
    (price) => price === 0 || (price >= MIN_BUDGET_KRW && price <= LIMITS.MAX_MODEL_PRICE_KRW),
    "catalog.filters.errors.priceKrw",
  ),
  displacementCc: createRangeSchema(
    (displacement) => displacement >= 0 && displacement <= LIMITS.MAX_MODEL_DISPLACEMENT_CC,
    "catalog.filters.errors.displacementCc",
  ),
  year: createRangeSchema(
    (year) => year >= LIMITS.MIN_MODEL_YEAR && year <= getMaxModelYear(),
    "catalog.filters.errors.year",
  ),
});

function convertRangeToText(
  { min, max }: Range,
  formatValue: (value: number) => string = String,
): RangeText {
  return {
    min: min === undefined ? "" : formatValue(min),
    max: max === undefined ? "" : formatValue(max),
  };
}

export function convertFiltersToForm(filters: ModelFilters): FilterFormValues {
  return {
    ...filters,
    priceKrw: convertRangeToText(filters.priceKrw, formatNumber),
    displacementCc: convertRangeToText(filters.displacementCc),
    year: convertRangeToText(filters.year),
  };
}
