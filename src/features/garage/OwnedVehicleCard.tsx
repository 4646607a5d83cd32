import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

import { formatCardSummary, formatMileage } from "./formatVehicle";
import type { Vehicle } from "./queries";
import { VehicleImage } from "./VehicleImage";

interface OwnedVehicleCardProps {
  vehicle: Vehicle;
  /** The vehicle of the next ride glows. */
  isSelected: boolean;
  onPress: () => void;
}

export function OwnedVehicleCard({
  vehicle,
  isSelected,
  onPress,
}: OwnedVehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const summary = formatCardSummary(vehicle, t);

  return (
    <Card
      padded={false}
      glow={isSelected}
      accessibilityLabel={`${vehicle.name}, ${formatMileage(vehicle, t)}`}
      onPress={onPress}
    >
      <VehicleImage vehicle={vehicle} variant="cover" style={styles.image} />
      <View style={styles.body}>
        <View style={styles.names}>
          <Text variant="heading" numberOfLines={2}>
            {vehicle.name}
          </Text>
          {summary ? <Text variant="caption">{summary}</Text> : null}
        </View>
        <Figure value={formatNumber(vehicle.mileageKm)} unit={t("common.units.km")} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.87 },
  body: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.md,
  },
  names: { flexShrink: 1 },
});
