import { useEffect, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SectionHeading } from "@/components/SectionHeading";
import { Sheet } from "@/components/Sheet";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { spacing } from "@/theme/tokens";
import { createFormResolver } from "@/utils/createFormResolver";
import { formatNumber } from "@/utils/formatNumber";

import { useModelCountQuery } from "../queries";
import { FilterActions } from "./FilterActions";
import { BrandField, CategoryField, RangeField } from "./FilterFields";
import { convertFiltersToForm, filterFormSchema, type FilterFormValues } from "./filterForm";
import {
  buildModelSearch,
  FILTER_NAMES,
  NO_FILTERS,
  RANGE_FILTER_NAMES,
  type FilterName,
  type ModelFilters,
} from "./filters";

export type FilterSheetScope = FilterName | "all";

interface FilterSheetProps {
  scope: FilterSheetScope;
  searchText: string;
  filters: ModelFilters;
  onApply: (filters: ModelFilters) => void;
  onClose: () => void;
}

/** Edits a draft of `filters`. Mount it only while it is open. */
export function FilterSheet({
  scope,
  searchText,
  filters,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, reset, trigger } = useForm<
    FilterFormValues,
    unknown,
    ModelFilters
  >({
    resolver: createFormResolver(filterFormSchema),
    defaultValues: convertFiltersToForm(filters),
  });
  const values = useWatch({ control });
  const draft = filterFormSchema.safeParse(useDebouncedValue(values)).data;
  const { data: count } = useModelCountQuery(draft ? buildModelSearch(searchText, draft) : null);
  const names = scope === "all" ? FILTER_NAMES : [scope];

  // The form revalidates only the edited field, but a new minimum can resolve the maximum's error.
  useEffect(() => {
    if (formState.isSubmitted) void trigger();
  }, [values, formState.isSubmitted, trigger]);

  function resetFields(): void {
    const emptyValues = convertFiltersToForm(NO_FILTERS);
    reset(scope === "all" ? emptyValues : { ...getValues(), [scope]: emptyValues[scope] });
  }

  function renderField(name: FilterName): ReactElement {
    if (name === "brands") {
      return <BrandField control={control} isInitiallyExpanded={scope === "brands"} />;
    }
    if (name === "categories") {
      return <CategoryField control={control} />;
    }
    return <RangeField control={control} name={name} />;
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`catalog.filters.names.${scope}`)}
      isDirty={RANGE_FILTER_NAMES.some((name) => name in formState.dirtyFields)}
      footer={
        <FilterActions
          applyLabel={
            count === undefined
              ? t("catalog.filters.apply")
              : t("catalog.filters.applyCount", { count, total: formatNumber(count) })
          }
          onApply={() => void handleSubmit(onApply)()}
          onReset={resetFields}
        />
      }
    >
      {names.map((name) => (
        <View key={name} style={styles.section}>
          {scope === "all" && <SectionHeading title={t(`catalog.filters.names.${name}`)} />}
          {renderField(name)}
          {name === "priceKrw" && <Notice plain message={t("catalog.filters.budgetNotice")} />}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
