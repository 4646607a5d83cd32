import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";

import { useCreateVehicleMutation } from "./mutations";
import type { Vehicle, VehicleKind } from "./queries";
import { VehicleForm } from "./VehicleForm";
import { createFormValues } from "./vehicleSchema";

interface AddVehicleScreenProps {
  kind: VehicleKind;
}

export function AddVehicleScreen({ kind }: AddVehicleScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createVehicle = useCreateVehicleMutation();
  // One id for every attempt, so that a retry after a lost response adds no second vehicle.
  const [id] = useState(randomUUID);

  function handleSaved({ name }: Vehicle): void {
    showToast(t(`garage.added.${kind}`, { name }));
    navigation.goBack();
  }

  return (
    <VehicleForm
      title={t(`garage.add.${kind}`)}
      submitLabel={t("garage.form.add")}
      kind={kind}
      defaultValues={createFormValues()}
      onSave={(fields) => createVehicle.mutateAsync({ id, kind, ...fields })}
      onSaved={handleSaved}
    />
  );
}
