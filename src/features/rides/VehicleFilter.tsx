import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";

import { useRideVehicles } from "./useRideVehicles";

interface Props {
  /** Undefined selects all vehicles. */
  vehicleId: string | undefined;
  onChange: (vehicleId: string | undefined) => void;
}

/** Renders nothing while there is no choice to make. */
export function VehicleFilter({ vehicleId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const vehicles = useRideVehicles();
  if (vehicles.length < 2 && vehicleId === undefined) return null;

  return (
    <ChipRow>
      <Chip
        label={t("rides.list.allVehicles")}
        selected={vehicleId === undefined}
        onPress={() => onChange(undefined)}
      />
      {vehicles.map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === vehicleId} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}
