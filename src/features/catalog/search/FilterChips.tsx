import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";

import { formatBrand } from "../formatBrand";
import { useBrandsQuery } from "../queries";
import { LICENCE_BOUNDARY_CC } from "../specs";
import {
  FILTER_NAMES,
  isFilterActive,
  RANGE_FILTER_NAMES,
  toggleItem,
  type FilterName,
  type ModelFilters,
  type Range,
} from "./filters";
import { useFormatRange } from "./useFormatRange";

const LICENCE_RANGE: Range = { max: LICENCE_BOUNDARY_CC };

interface FilterChipsProps {
  filters: ModelFilters;
  onChange: (filters: ModelFilters) => void;
  onEdit: (name: FilterName) => void;
}

/** The active filters, each removable, followed by a chip that opens each inactive one. */
export function FilterChips({ filters, onChange, onEdit }: FilterChipsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const formatRange = useFormatRange();
  const brands = useBrandsQuery().data;

  function formatBrandKey(key: string): string {
    const brand = brands?.find((item) => item.key === key);
    return brand ? formatBrand(brand.name, brand.nameKo, i18n.language) : key;
  }

  const activeChips = [
    ...filters.brands.map((key) => ({
      label: formatBrandKey(key),
      removal: { brands: toggleItem(filters.brands, key) },
    })),
    ...filters.categories.map((category) => ({
      label: t(`common.motorcycleCategories.${category}`),
      removal: { categories: toggleItem(filters.categories, category) },
    })),
    ...RANGE_FILTER_NAMES.filter((name) => isFilterActive(filters, name)).map((name) => ({
      label: formatRange(name, filters[name]),
      removal: { [name]: {} },
    })),
  ];

  return (
    // A new key scrolls the row back to the active chips.
    <ChipRow key={activeChips.length}>
      {activeChips.map(({ label, removal }) => (
        <Chip
          key={label}
          removable
          label={label}
          onPress={() => onChange({ ...filters, ...removal })}
        />
      ))}
      {!isFilterActive(filters, "displacementCc") && (
        <Chip
          label={formatRange("displacementCc", LICENCE_RANGE)}
          onPress={() => onChange({ ...filters, displacementCc: LICENCE_RANGE })}
        />
      )}
      {FILTER_NAMES.filter((name) => !isFilterActive(filters, name)).map((name) => (
        <Chip
          key={name}
          dropdown
          label={t(`catalog.filters.names.${name}`)}
          onPress={() => onEdit(name)}
        />
      ))}
    </ChipRow>
  );
}
