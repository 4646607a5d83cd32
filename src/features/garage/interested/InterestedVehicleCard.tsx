import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CompareToggle } from "@/features/catalog/compare/CompareToggle";
import { useFormat } from "@/hooks/useFormat";
import { radii, spacing } from "@/theme/tokens";

import { formatCardSummary } from "../formatVehicle";
import type { Vehicle } from "../queries";
import { VehicleImage } from "../VehicleImage";

interface InterestedVehicleCardProps {
  vehicle: Vehicle;
  onPress: () => void;
}

export function InterestedVehicleCard({
  vehicle,
  onPress,
}: InterestedVehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { catalogModel: model } = vehicle;
  const summary = formatCardSummary(vehicle, t);

  return (
    <Card padded={false} style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <VehicleImage vehicle={vehicle} style={styles.image} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {vehicle.name}
          </Text>
          {summary ? <Text variant="caption">{summary}</Text> : null}
          {model?.refPriceKrw ? (
            <Text variant="label" tabular>
              {format.price(model.refPriceKrw)}
            </Text>
          ) : (
            <Text variant="caption">
              {t(model ? "catalog.noPrice" : "garage.interested.manual")}
            </Text>
          )}
        </View>
      </Touchable>
      {model && <CompareToggle model={model} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 10,
    paddingRight: 0,
  },
  image: { width: "32%", aspectRatio: 1.35, borderRadius: radii.control },
  text: { flex: 1 },
});
