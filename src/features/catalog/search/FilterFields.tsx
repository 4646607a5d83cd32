import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/generated/limits";
import { MOTORCYCLE_CATEGORIES } from "@/api/motorcycleCategories";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { FormNumberInput } from "@/components/FormNumberInput";
import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";
import { sizes, spacing } from "@/theme/tokens";

import { formatBrand } from "../formatBrand";
import { getMaxModelYear } from "../getMaxModelYear";
import { useBrandsQuery } from "../queries";
import { type FilterFormValues } from "./filterForm";
import { toggleItem, type ModelFilters, type RangeFilterName } from "./filters";

const COLLAPSED_BRAND_COUNT = 7;

interface FieldProps {
  control: Control<FilterFormValues, unknown, ModelFilters>;
}

export function BrandField({
  control,
  isInitiallyExpanded,
}: FieldProps & { isInitiallyExpanded: boolean }): ReactElement {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name: "brands" });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const query = useBrandsQuery();

  return (
    <QueryView query={query} skeleton={<Skeleton height={sizes.touchTarget} />}>
      {(brands) => {
        const visibleBrands = brands.filter(
          ({ key }, index) =>
            isExpanded || index < COLLAPSED_BRAND_COUNT || field.value.includes(key),
        );
        return (
          <ChipRow wrap>
            {visibleBrands.map(({ key, name, nameKo }) => (
              <Chip
                key={key}
                label={formatBrand(name, nameKo, i18n.language)}
                selected={field.value.includes(key)}
                onPress={() => field.onChange(toggleItem(field.value, key))}
              />
            ))}
            {visibleBrands.length < brands.length && (
              <Chip
                dropdown
                label={t("catalog.filters.allBrands")}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </ChipRow>
        );
      }}
    </QueryView>
  );
}

export function CategoryField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "categories" });
  return (
    <ChipRow wrap>
      {MOTORCYCLE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`common.motorcycleCategories.${category}`)}
          selected={field.value.includes(category)}
          onPress={() => field.onChange(toggleItem(field.value, category))}
        />
      ))}
    </ChipRow>
  );
}

export function RangeField({
  control,
  name,
}: FieldProps & { name: RangeFilterName }): ReactElement {
  const { t } = useTranslation();
  const anyValue = t("catalog.filters.any");
  const placeholders = {
    priceKrw: { min: anyValue, max: t("catalog.filters.priceExample") },
    displacementCc: { min: anyValue, max: anyValue },
    year: { min: String(LIMITS.MIN_MODEL_YEAR), max: String(getMaxModelYear()) },
  };

  return (
    <View style={styles.range}>
      {(["min", "max"] as const).map((bound) => (
        <View key={bound} style={styles.bound}>
          <FormNumberInput
            control={control}
            name={`${name}.${bound}`}
            kind={name === "priceKrw" ? "price" : "integer"}
            label={t(`catalog.filters.bounds.${name}.${bound}`)}
            placeholder={placeholders[name][bound]}
            unit={name === "displacementCc" ? t("common.units.cc") : undefined}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: "row", gap: spacing.md },
  bound: { flex: 1, minWidth: 0 },
});
