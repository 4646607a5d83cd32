import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { OptionSheet } from "@/components/OptionSheet";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { sizes, spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

import type { ModelSort } from "../queries";

const SORTS: readonly ModelSort[] = [
  "relevance",
  "price_asc",
  "price_desc",
  "displacement_asc",
  "displacement_desc",
  "newest",
];

interface ResultSummaryProps {
  count: number;
  hasSearchText: boolean;
  sort: ModelSort;
  onChangeSort: (sort: ModelSort) => void;
}

export function ResultSummary({
  count,
  hasSearchText,
  sort,
  onChangeSort,
}: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countLabel = t("catalog.search.count", { count, total: formatNumber(count) });
  useAnnouncement(countLabel);

  // Without text every model is equally relevant, which leaves the order by brand.
  function getSortLabel(value: ModelSort): string {
    return t(`catalog.sorts.${value === "relevance" && !hasSearchText ? "brand" : value}`);
  }

  return (
    <View style={styles.row}>
      <View style={styles.count}>
        <Text variant="label">{countLabel}</Text>
        <Text variant="small">{t("catalog.search.priceNotice")}</Text>
      </View>
      <Touchable
        aria-label={`${t("catalog.search.sort")}: ${getSortLabel(sort)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.sortButton}
      >
        <Icon name="swap-vertical" size={18} color="accent" />
        <Text variant="label" color="accent" style={styles.sortLabel}>
          {getSortLabel(sort)}
        </Text>
      </Touchable>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("catalog.search.sort")}
        options={SORTS.map((value) => ({ value, label: getSortLabel(value) }))}
        value={sort}
        onChange={onChangeSort}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  count: { flex: 1 },
  sortButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    maxWidth: "50%",
  },
  sortLabel: { flexShrink: 1 },
});
