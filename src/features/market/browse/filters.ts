import { LIMITS } from "@/api/generated/limits";
import type { Range } from "@/features/catalog/search/filters";
import type { Region } from "@/hooks/useRegionOptions";
import { buildSearchText } from "@/utils/buildSearchText";

import type { ListingBrand, ListingSearch, ListingSort } from "../types";

export const LISTING_SORTS: readonly ListingSort[] = ["newest", "price_asc", "price_desc"];

export interface ListingFilters {
  brand: ListingBrand | null;
  priceKrw: Range;
  region: Region | null;
  sort: ListingSort;
}

export const DEFAULT_FILTERS: ListingFilters = {
  brand: null,
  priceKrw: {},
  region: null,
  sort: "newest",
};

export function hasPriceFilter({ priceKrw }: ListingFilters): boolean {
  return priceKrw.min !== undefined || priceKrw.max !== undefined;
}

export function hasAnyFilter(filters: ListingFilters): boolean {
  return filters.brand !== null || filters.region !== null || hasPriceFilter(filters);
}

export function buildListingSearch(text: string, filters: ListingFilters): ListingSearch {
  return {
    q: buildSearchText(text, LIMITS.MAX_LISTING_SEARCH_LENGTH),
    brand: filters.brand?.key,
    region: filters.region ?? undefined,
    minPriceKrw: filters.priceKrw.min,
    maxPriceKrw: filters.priceKrw.max,
    sort: filters.sort,
  };
}
