import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";

import { useUpdateVehicleMutation } from "../mutations";
import type { Vehicle } from "../queries";
import { VehicleForm } from "./VehicleForm";
import { createFormValues, type VehicleFields } from "./vehicleSchema";

interface EditVehicleScreenProps {
  vehicle: Vehicle;
  /** Saving moves an Interested vehicle to Owned. */
  movesToOwned?: boolean;
}

export function EditVehicleScreen({
  vehicle,
  movesToOwned = false,
}: EditVehicleScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const updateVehicle = useUpdateVehicleMutation(vehicle.id);
  const [initialMileageKm] = useState(vehicle.mileageKm);

  function saveVehicle({ mileageKm, ...fields }: VehicleFields): Promise<Vehicle> {
    return updateVehicle.mutateAsync({
      ...fields,
      kind: movesToOwned ? "owned" : undefined,
      // Sending an unedited mileage would undo a ride that was added since the form opened.
      mileageKm: mileageKm === initialMileageKm ? undefined : mileageKm,
    });
  }

  function handleSaved(): void {
    showToast(movesToOwned ? t("garage.added.owned", { name: vehicle.name }) : t("garage.saved"));
    goBackIfFocused();
  }

  return (
    <VehicleForm
      title={t(movesToOwned ? "garage.moveToOwned" : "garage.edit")}
      submitLabel={t(movesToOwned ? "garage.moveToOwned" : "common.save")}
      kind={movesToOwned ? "owned" : vehicle.kind}
      catalogModel={vehicle.catalogModel}
      defaultValues={createFormValues(vehicle)}
      onSave={saveVehicle}
      onSaved={handleSaved}
    />
  );
}
