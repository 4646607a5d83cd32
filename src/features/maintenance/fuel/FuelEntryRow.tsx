import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/Figure";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import { formatCost, formatKm } from "../formatMaintenance";
import { MILLILITRES_PER_LITRE } from "../forms/schemas";
import type { FuelEntry } from "../types";

export function FuelEntryRow({ entry }: { entry: FuelEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const litres = entry.volumeMl / MILLILITRES_PER_LITRE;
  const details = [
    `${formatNumber(litres, 2)} ${t("maintenance.fuel.litresUnit")}`,
    t("maintenance.fuel.unitPrice", { price: formatCost(entry.costKrw / litres, t) }),
  ];

  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <Text variant="heading" tabular>
          {formatCost(entry.costKrw, t)}
        </Text>
        {entry.economy && (
          <Figure
            size="small"
            value={entry.economy.kmPerLitre.toFixed(1)}
            unit={t("maintenance.fuel.economyUnit")}
          />
        )}
        {!entry.isFullTank && <Tag label={t("maintenance.fuel.tags.partial")} />}
        {entry.hasMissedFill && <Tag tone="warning" label={t("maintenance.fuel.tags.missed")} />}
        {entry.isFullTank && !entry.hasMissedFill && !entry.economy && (
          <Tag tone="accent" label={t("maintenance.fuel.tags.full")} />
        )}
      </View>
      <View style={styles.row}>
        <Text variant="caption">
          {joinDetails([format.date(entry.occurredOn), formatKm(entry.mileageKm, t)])}
        </Text>
        <Text variant="caption">{joinDetails(details)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
