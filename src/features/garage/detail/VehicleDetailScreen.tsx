import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { OverflowMenu, type MenuItem } from "@/components/OverflowMenu";
import { Screen } from "@/components/Screen";
import { spacing } from "@/theme/tokens";

import { AlbumSection } from "../album/AlbumSection";
import { formatYearAndCategory } from "../formatVehicle";
import type { Vehicle } from "../queries";
import { useConfirmedDeletion } from "../useConfirmedDeletion";
import { VehicleImage } from "../VehicleImage";
import { CatalogModelCard } from "./CatalogModelCard";
import { MileageCard } from "./MileageCard";

/** The slots are for features that import the garage. Only an owned vehicle shows them. */
interface VehicleDetailScreenProps {
  vehicle: Vehicle;
  /** Listed between Edit and Delete. */
  menuItems?: readonly MenuItem[];
  /** Shown below the mileage. */
  cards?: ReactNode;
  /** Shown below the album. */
  rides?: ReactNode;
}

export function VehicleDetailScreen({
  vehicle,
  menuItems = [],
  cards,
  rides,
}: VehicleDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const deleteVehicle = useConfirmedDeletion();
  const isOwned = vehicle.kind === "owned";

  async function handleDelete(): Promise<void> {
    const isDeleted = await deleteVehicle(vehicle);
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  const editItem: MenuItem = {
    label: t("garage.edit"),
    icon: "pencil-outline",
    disabled: !isOnline,
    onPress: () => navigation.navigate("EditVehicle", { vehicleId: vehicle.id }),
  };
  const deleteItem: MenuItem = {
    label: t("garage.deletion.action"),
    icon: "trash-can-outline",
    destructive: true,
    disabled: !isOnline,
    onPress: () => void handleDelete(),
  };

  return (
    <Screen
      title={vehicle.name}
      subtitle={formatYearAndCategory(vehicle, t)}
      padded={false}
      actions={
        <OverflowMenu
          title={vehicle.name}
          items={[editItem, ...(isOwned ? menuItems : []), deleteItem]}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
      footer={
        !isOwned && (
          <Button
            variant="filled"
            icon="garage-variant"
            label={t("garage.moveToOwned")}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate("EditVehicle", { vehicleId: vehicle.id, movesToOwned: true })
            }
          />
        )
      }
    >
      <VehicleImage vehicle={vehicle} variant="header" style={styles.image} />
      <View style={styles.content}>
        {isOwned && <MileageCard vehicle={vehicle} />}
        {isOwned && cards}
        {!isOwned && vehicle.catalogModel && (
          <CatalogModelCard model={vehicle.catalogModel} showsPrice />
        )}
        <AlbumSection vehicle={vehicle} />
        {isOwned && rides}
        {isOwned && vehicle.catalogModel && <CatalogModelCard model={vehicle.catalogModel} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.87 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
