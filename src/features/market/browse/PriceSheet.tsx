import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Sheet } from "@/components/Sheet";
import { FilterActions } from "@/features/catalog/search/FilterActions";
import { RangeField } from "@/features/catalog/search/FilterFields";
import {
  convertFiltersToForm,
  filterFormSchema,
  type FilterFormValues,
} from "@/features/catalog/search/filterForm";
import { NO_FILTERS, type ModelFilters, type Range } from "@/features/catalog/search/filters";
import { useFormatRange } from "@/features/catalog/search/useFormatRange";
import { createFormResolver } from "@/utils/createFormResolver";

const PRESET_RANGES: readonly Range[] = [
  { max: 3_000_000 },
  { max: 5_000_000 },
  { max: 10_000_000 },
  { min: 10_000_000 },
];

interface PriceSheetProps {
  value: Range;
  onApply: (range: Range) => void;
  onClose: () => void;
}

/** The catalogue's budget field, with its rules. Mount it only while it is open. */
export function PriceSheet({ value, onApply, onClose }: PriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatRange = useFormatRange();
  const { control, formState, handleSubmit } = useForm<FilterFormValues, unknown, ModelFilters>({
    resolver: createFormResolver(filterFormSchema),
    defaultValues: convertFiltersToForm({ ...NO_FILTERS, priceKrw: value }),
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("market.filters.price")}
      isDirty={formState.isDirty}
      footer={
        <FilterActions
          applyLabel={t("market.filters.apply")}
          onApply={() => void handleSubmit(({ priceKrw }) => onApply(priceKrw))()}
          onReset={() => onApply({})}
        />
      }
    >
      <ChipRow wrap>
        {PRESET_RANGES.map((range, index) => (
          <Chip
            key={index}
            label={formatRange("priceKrw", range)}
            selected={range.min === value.min && range.max === value.max}
            onPress={() => onApply(range)}
          />
        ))}
      </ChipRow>
      <RangeField control={control} name="priceKrw" />
    </Sheet>
  );
}
