import { LIMITS } from "@/api/generated/limits";
import type { MotorcycleCategory } from "@/api/motorcycleCategories";
import { buildSearchText } from "@/utils/buildSearchText";

import type { ModelSearch } from "../queries";

export const RANGE_FILTER_NAMES = ["priceKrw", "displacementCc", "year"] as const;
export const FILTER_NAMES = ["brands", "categories", ...RANGE_FILTER_NAMES] as const;

export type RangeFilterName = (typeof RANGE_FILTER_NAMES)[number];
export type FilterName = (typeof FILTER_NAMES)[number];

/** Inclusive. An absent bound is open. */
export interface Range {
  min?: number;
  max?: number;
}

export interface ModelFilters extends Record<RangeFilterName, Range> {
  /** Brand keys. */
  brands: string[];
  categories: MotorcycleCategory[];
}

export const NO_FILTERS: ModelFilters = {
  brands: [],
  categories: [],
  priceKrw: {},
  displacementCc: {},
  year: {},
};

export function isFilterActive(filters: ModelFilters, name: FilterName): boolean {
  const filter = filters[name];
  return Array.isArray(filter)
    ? filter.length > 0
    : filter.min !== undefined || filter.max !== undefined;
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function buildModelSearch(text: string, filters: ModelFilters): ModelSearch {
  return {
    q: buildSearchText(text, LIMITS.MAX_MODEL_QUERY_LENGTH),
    brand: filters.brands,
    category: filters.categories,
    minPriceKrw: filters.priceKrw.min,
    maxPriceKrw: filters.priceKrw.max,
    minDisplacementCc: filters.displacementCc.min,
    maxDisplacementCc: filters.displacementCc.max,
    minYear: filters.year.min,
    maxYear: filters.year.max,
  };
}
