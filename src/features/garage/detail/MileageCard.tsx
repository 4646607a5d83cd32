import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { spacing } from "@/theme/tokens";
import { formatDistanceKm, formatNumber } from "@/utils/formatNumber";

import type { Vehicle } from "../queries";
import { MileageSheet } from "./MileageSheet";

export type RideTotals = Pick<Vehicle, "rideCount" | "recordedDistanceM" | "longestRideM">;

interface MileageCardProps {
  vehicle: Vehicle;
  totals: RideTotals;
}

/** The odometer and the totals of the vehicle's recorded rides. */
export function MileageCard({ vehicle, totals }: MileageCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  const [isEditing, setIsEditing] = useState(false);
  const km = t("common.units.km");
  const editLabel = t("garage.mileage.edit");
  const editProps = {
    icon: "pencil-outline",
    disabled: !isOnline,
    onPress: () => setIsEditing(true),
  } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View>
          <Text variant="overline">{t("garage.mileage.label")}</Text>
          <Figure size="large" value={formatNumber(vehicle.mileageKm)} unit={km} />
        </View>
        {isNarrow ? (
          <IconButton variant="outlined" label={editLabel} {...editProps} />
        ) : (
          <Button
            variant="neutral"
            size="small"
            label={t("common.edit")}
            accessibilityLabel={editLabel}
            {...editProps}
          />
        )}
      </View>
      {totals.rideCount > 0 && (
        <View style={styles.row}>
          <Figure
            size="small"
            label={t("garage.totals.rideCount")}
            value={formatNumber(totals.rideCount)}
            style={styles.total}
          />
          <Figure
            size="small"
            label={t("garage.totals.distance")}
            value={formatDistanceKm(totals.recordedDistanceM)}
            unit={km}
            style={styles.total}
          />
          <Figure
            size="small"
            label={t("garage.totals.longest")}
            value={formatDistanceKm(totals.longestRideM)}
            unit={km}
            style={styles.total}
          />
        </View>
      )}
      {isEditing && <MileageSheet vehicle={vehicle} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  total: { flexGrow: 1 },
});
