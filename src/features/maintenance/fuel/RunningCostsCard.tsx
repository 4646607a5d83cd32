import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarChart } from "@/components/BarChart";
import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";
import { useLanguage } from "@/hooks/useLanguage";

import { formatCost } from "../formatMaintenance";
import type { RunningCosts } from "../types";

const CHART_HEIGHT = 110;
// Korean groups amounts by ten thousand.
const TICK_UNITS = { en: { krw: 1000, suffix: "k" }, ko: { krw: 10_000, suffix: "만" } };

export function RunningCostsCard({ costs }: { costs: RunningCosts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { economy } = costs;
  const tickUnit = TICK_UNITS[useLanguage()];
  const bars = costs.months.map(({ month, fuelKrw, serviceKrw }) => ({
    label: format.dateAs(month, "monthShort"),
    value: fuelKrw + serviceKrw,
  }));
  const breakdowns = costs.months.map(({ month, fuelKrw, serviceKrw }) =>
    t("maintenance.costs.breakdown", {
      month: format.dateAs(month, "monthShort"),
      fuel: formatCost(fuelKrw, t),
      service: formatCost(serviceKrw, t),
    }),
  );

  return (
    <Card style={styles.card}>
      {economy ? (
        <View style={styles.figures}>
          <Figure
            size="medium"
            label={t("maintenance.costs.economy")}
            value={economy.kmPerLitre.toFixed(1)}
            unit={t("maintenance.fuel.economyUnit")}
            style={styles.figure}
          />
          <Figure
            size="medium"
            label={t("maintenance.costs.costPerKm")}
            value={formatCost(economy.costPerKmKrw, t)}
            style={styles.figure}
          />
        </View>
      ) : (
        <Notice plain message={t("maintenance.costs.needsFullTanks")} />
      )}
      {bars.some(({ value }) => value > 0) && (
        <View style={styles.spending}>
          <Text variant="overline">{t("maintenance.costs.spending")}</Text>
          <BarChart
            bars={bars}
            height={CHART_HEIGHT}
            highlightedIndex={bars.length - 1}
            formatTick={(krw) => formatNumber(krw / tickUnit.krw, 2) + tickUnit.suffix}
            accessibilityLabel={breakdowns.join(". ")}
          />
          <Text variant="caption">{breakdowns.at(-1)}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: { flexGrow: 1 },
  spending: { gap: spacing.sm },
});
