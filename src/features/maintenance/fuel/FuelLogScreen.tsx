import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Vehicle } from "@/features/garage/queries";

import { LogScreen } from "../LogScreen";
import { useFuelLogQuery, useRunningCostsQuery } from "../queries";
import { FuelEntryRow } from "./FuelEntryRow";
import { RunningCostsCard } from "./RunningCostsCard";

export function FuelLogScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const query = useFuelLogQuery(vehicle.id);
  const { data: costs } = useRunningCostsQuery(vehicle.id);
  return (
    <LogScreen
      log="fuel"
      vehicleName={vehicle.name}
      query={query}
      summary={costs && costs.fuelEntryCount > 0 && <RunningCostsCard costs={costs} />}
      renderEntry={(entry) => <FuelEntryRow entry={entry} />}
      onOpenForm={(entry) => navigation.navigate("FuelEntryForm", { vehicleId: vehicle.id, entry })}
    />
  );
}
