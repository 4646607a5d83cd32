import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { OptionSheet } from "@/components/OptionSheet";

import type { Ride } from "../types";
import { useRideCommands } from "../useRideCommands";
import { useRideVehicles } from "../useRideVehicles";

interface Props {
  ride: Ride;
  isOpen: boolean;
  onClose: () => void;
}

export function VehicleSheet({ ride, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  const vehicles = useRideVehicles();
  const runCommand = useRideCommands(ride.id);

  function changeVehicle(vehicleId: string): void {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (!vehicle || vehicleId === ride.vehicleId) return;
    void runCommand(({ editRide }) => editRide([{ vehicleId, vehicleName: vehicle.name }]));
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t("rides.vehicle.title")}
      options={vehicles.map(({ id, name }) => ({ value: id, label: name, icon: "motorbike" }))}
      value={ride.vehicleId}
      onChange={changeVehicle}
    >
      {vehicles.length === 0 && <Notice message={t("rides.vehicle.empty")} />}
      {(ride.mileageStatus === "added" || ride.isMileagePending) && (
        <Notice plain message={t("rides.vehicle.mileageMoves")} />
      )}
    </OptionSheet>
  );
}
