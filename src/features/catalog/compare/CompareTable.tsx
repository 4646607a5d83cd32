import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import type { CatalogModel } from "../queries";
import { SPECS } from "../specs";
import { MAX_COMPARED_MODELS } from "./compareStore";
import { compareValues, type BestValue } from "./compareValues";

interface CompareTableProps {
  models: readonly CatalogModel[];
}

export function CompareTable({ models }: CompareTableProps): ReactElement {
  const { t, i18n } = useTranslation();
  // Four prices in won do not fit side by side, so the row uses 만원 or millions.
  const krwPerUnit = i18n.language === "ko" ? 1e4 : 1e6;
  return (
    <Card style={styles.table}>
      {SPECS.map((spec) => (
        <SpecRow key={spec.field} models={models} {...spec} />
      ))}
      <SpecRow
        models={models}
        field="refPriceKrw"
        unit={t("catalog.compare.priceUnit")}
        best="lowest"
        formatValue={(priceKrw) => formatNumber(priceKrw / krwPerUnit, 2)}
      />
    </Card>
  );
}

interface SpecRowProps extends CompareTableProps {
  field: (typeof SPECS)[number]["field"] | "refPriceKrw";
  unit: string;
  best: BestValue;
  formatValue?: (value: number) => string;
}

function SpecRow({
  models,
  field,
  unit,
  best,
  formatValue = (value) => formatNumber(value, 1),
}: SpecRowProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`catalog.specs.${field}`);
  const values = models.map((model) => model[field]);

  return (
    <View style={styles.row}>
      <Text variant="overline" role="heading">
        {joinDetails([label, unit])}
      </Text>
      <View style={styles.cells}>
        {compareValues(values, best).map(({ value, ratio, isBest }, index) => {
          const descriptions = [
            models[index]?.name,
            label,
            value === null ? t("catalog.missing") : `${formatValue(value)} ${unit}`,
            isBest && best && t(`catalog.compare.${best}`),
          ];
          return (
            <View
              key={models[index]?.id}
              accessible
              aria-label={descriptions.filter(Boolean).join(", ")}
              style={styles.cell}
            >
              <Text
                variant={models.length === MAX_COMPARED_MODELS ? "bodyStrong" : "heading"}
                color={value === null ? "textSecondary" : isBest ? "onAccentSurface" : "text"}
                tabular
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {value === null ? "–" : formatValue(value)}
              </Text>
              <ProgressBar progress={ratio} color={isBest ? "accent" : "neutralBar"} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.lg },
  row: { gap: spacing.xs },
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1, minWidth: 0, gap: spacing.xs },
});
