import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { formatVehicleName } from "@/features/catalog/formatModelName";
import type { CatalogModel } from "@/features/catalog/queries";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";

import { useCreateVehicleMutation } from "../mutations";
import type { Vehicle, VehicleKind } from "../queries";
import { VehicleForm } from "./VehicleForm";
import { createFormValues } from "./vehicleSchema";

interface AddVehicleScreenProps {
  kind: VehicleKind;
  /** The model that the rider picked in the catalogue. Without it, the form is a manual entry. */
  model?: CatalogModel;
  /** Prefills a manual entry with what the rider searched for. */
  modelName?: string;
}

export function AddVehicleScreen({ kind, model, modelName }: AddVehicleScreenProps): ReactElement {
  const { t, i18n } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const createVehicle = useCreateVehicleMutation();
  // One id for every attempt, so that a retry after a lost response adds no second vehicle.
  const [id] = useState(randomUUID);

  function handleSaved(vehicle: Vehicle): void {
    showToast(t(`garage.added.${kind}`, { name: formatVehicleName(vehicle, i18n.language) }));
    goBackIfFocused();
  }

  return (
    <VehicleForm
      title={t(`garage.add.${kind}`)}
      submitLabel={t("garage.form.add")}
      kind={kind}
      catalogModel={model ?? null}
      defaultValues={createFormValues({ ...model, model: model?.name ?? modelName })}
      onSave={(fields) => createVehicle.mutateAsync({ id, kind, modelId: model?.id, ...fields })}
      onSaved={handleSaved}
    />
  );
}
