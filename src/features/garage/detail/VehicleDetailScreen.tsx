import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { OverflowMenu, type MenuItem } from "@/components/OverflowMenu";
import { Screen } from "@/components/Screen";
import { ModelLinks } from "@/features/catalog/ModelLinks";
import { PriceCard } from "@/features/catalog/PriceCard";
import { SpecsCard } from "@/features/catalog/SpecsCard";
import { useOpenModel } from "@/features/catalog/useOpenModel";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { spacing } from "@/theme/tokens";

import { AlbumSection } from "../album/AlbumSection";
import { formatYearAndCategory } from "../formatVehicle";
import type { Vehicle } from "../queries";
import { useConfirmedDeletion } from "../useConfirmedDeletion";
import { VehicleImage } from "../VehicleImage";
import { MileageCard, type RideTotals } from "./MileageCard";

/** The slots are for features that import the garage. Only an owned vehicle shows them. */
interface VehicleDetailScreenProps {
  vehicle: Vehicle;
  /** Replaces the vehicle's own totals, which lack the rides that have not uploaded. */
  rideTotals?: RideTotals;
  /** Listed between Edit and Delete. */
  menuItems?: readonly MenuItem[];
  /** Shown below the mileage. */
  cards?: ReactNode;
  /** Shown below the album. */
  rides?: ReactNode;
}

export function VehicleDetailScreen({
  vehicle,
  rideTotals = vehicle,
  menuItems = [],
  cards,
  rides,
}: VehicleDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBackIfFocused = useGoBackIfFocused();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const deleteVehicle = useConfirmedDeletion(goBackIfFocused);
  const openModel = useOpenModel();
  const model = vehicle.catalogModel;
  const isOwned = vehicle.kind === "owned";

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
    onPress: () => deleteVehicle(vehicle),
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
        {isOwned ? (
          <>
            <MileageCard vehicle={vehicle} totals={rideTotals} />
            {cards}
            <AlbumSection vehicle={vehicle} />
            {rides}
            {model && (
              <Card style={styles.modelLink}>
                <ListRow
                  icon="engine-outline"
                  title={t("garage.model.specifications")}
                  onPress={() => openModel(model)}
                />
              </Card>
            )}
          </>
        ) : (
          <>
            {model && <PriceCard model={model} />}
            {model && <SpecsCard model={model} />}
            <AlbumSection vehicle={vehicle} />
            {model && <ModelLinks model={model} />}
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.87 },
  modelLink: { paddingVertical: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
