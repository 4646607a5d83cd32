import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { OptionSheet } from "@/components/OptionSheet";
import { formatBrand } from "@/features/catalog/formatBrand";
import { useFormatRange } from "@/features/catalog/search/useFormatRange";
import { useRegionOptions } from "@/hooks/useRegionOptions";

import { BrandSheet } from "./BrandSheet";
import { hasPriceFilter, LISTING_SORTS, type ListingFilters } from "./filters";
import { PriceSheet } from "./PriceSheet";

type FilterName = keyof ListingFilters;

interface FilterBarProps {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}

/** One chip per filter, which shows its value and opens its sheet. */
export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const formatRange = useFormatRange();
  const regionOptions = useRegionOptions();
  const [openSheet, setOpenSheet] = useState<FilterName | null>(null);
  const { brand, priceKrw, region, sort } = filters;
  const sortLabel = t(`market.sorts.${sort}`);

  const closeSheet = (): void => setOpenSheet(null);

  function applyChanges(changes: Partial<ListingFilters>): void {
    closeSheet();
    onChange({ ...filters, ...changes });
  }

  function renderChip(name: FilterName, label: string, valueLabel: string | null): ReactElement {
    return (
      <Chip
        dropdown
        selected={valueLabel !== null}
        label={valueLabel ?? label}
        accessibilityLabel={valueLabel === null ? label : `${label}: ${valueLabel}`}
        onPress={() => setOpenSheet(name)}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {renderChip(
          "brand",
          t("market.filters.brand"),
          brand && formatBrand(brand.name, brand.nameKo, i18n.language),
        )}
        {renderChip(
          "priceKrw",
          t("market.filters.price"),
          hasPriceFilter(filters) ? formatRange("priceKrw", priceKrw) : null,
        )}
        {renderChip("region", t("common.region"), region && t(`common.regions.${region}`))}
        <Chip
          icon="swap-vertical"
          label={sortLabel}
          accessibilityLabel={`${t("market.filters.sort")}: ${sortLabel}`}
          onPress={() => setOpenSheet("sort")}
        />
      </ChipRow>
      {openSheet === "brand" && (
        <BrandSheet
          value={brand}
          onApply={(value) => applyChanges({ brand: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "priceKrw" && (
        <PriceSheet
          value={priceKrw}
          onApply={(value) => applyChanges({ priceKrw: value })}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        isOpen={openSheet === "region"}
        title={t("common.region")}
        options={[{ value: null, label: t("market.filters.allRegions") }, ...regionOptions]}
        value={region}
        onChange={(value) => applyChanges({ region: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === "sort"}
        title={t("market.filters.sort")}
        options={LISTING_SORTS.map((value) => ({ value, label: t(`market.sorts.${value}`) }))}
        value={sort}
        onChange={(value) => applyChanges({ sort: value })}
        onClose={closeSheet}
      />
    </>
  );
}
