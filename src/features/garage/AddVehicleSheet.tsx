import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useModelPicker } from "@/features/catalog/useModelPicker";

import { useAddInterestedModel } from "./interested/useAddInterestedModel";
import type { VehicleKind } from "./queries";

interface AddVehicleSheetProps {
  kind: VehicleKind;
  isOpen: boolean;
  onClose: () => void;
}

/** Offers the two ways to add a vehicle: the catalogue and manual entry. */
export function AddVehicleSheet({ kind, isOpen, onClose }: AddVehicleSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModelPicker = useModelPicker();
  const addInterestedModel = useAddInterestedModel();

  function openManualEntry(modelName?: string): void {
    onClose();
    navigation.navigate("AddVehicle", { kind, modelName });
  }

  function openCatalog(): void {
    onClose();
    openModelPicker({
      // Only an owned vehicle has details of its own to ask for: its year and its mileage.
      onPick: (model) =>
        kind === "owned"
          ? navigation.navigate("AddVehicle", { kind, model })
          : void addInterestedModel(model),
      onEnterManually: openManualEntry,
    });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`garage.add.${kind}`)}>
      <View>
        <ListRow
          icon="magnify"
          title={t("garage.add.fromCatalog")}
          subtitle={t("garage.add.fromCatalogHint")}
          onPress={openCatalog}
        />
        <ListRow
          icon="pencil-outline"
          title={t("garage.add.manually")}
          subtitle={t("garage.add.manuallyHint")}
          onPress={() => openManualEntry()}
        />
      </View>
    </Sheet>
  );
}
