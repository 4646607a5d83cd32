import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { VehicleLoader } from "@/features/garage/VehicleLoader";
import { FuelEntryFormScreen } from "@/features/maintenance/fuel/FuelEntryFormScreen";
import { FuelLogScreen } from "@/features/maintenance/fuel/FuelLogScreen";
import { ReminderFormScreen } from "@/features/maintenance/reminders/ReminderFormScreen";
import { ServiceEntryFormScreen } from "@/features/maintenance/service/ServiceEntryFormScreen";
import { ServiceLogScreen } from "@/features/maintenance/service/ServiceLogScreen";
import type {
  FuelEntry,
  Reminder,
  ServiceEntry,
  ServiceKind,
  ServiceType,
} from "@/features/maintenance/types";

type VehicleRouteProps<Params = unknown> = StaticScreenProps<{ vehicleId: string } & Params>;

function ServiceLogRoute({ route }: VehicleRouteProps): ReactElement {
  return (
    <VehicleLoader vehicleId={route.params.vehicleId}>
      {(vehicle) => <ServiceLogScreen vehicle={vehicle} />}
    </VehicleLoader>
  );
}

function FuelLogRoute({ route }: VehicleRouteProps): ReactElement {
  return (
    <VehicleLoader vehicleId={route.params.vehicleId}>
      {(vehicle) => <FuelLogScreen vehicle={vehicle} />}
    </VehicleLoader>
  );
}

function ServiceEntryFormRoute({
  route,
}: VehicleRouteProps<{ entry?: ServiceEntry; kind?: ServiceKind }>): ReactElement {
  const { vehicleId, ...props } = route.params;
  return (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) => <ServiceEntryFormScreen vehicle={vehicle} {...props} />}
    </VehicleLoader>
  );
}

function FuelEntryFormRoute({ route }: VehicleRouteProps<{ entry?: FuelEntry }>): ReactElement {
  const { vehicleId, entry } = route.params;
  return (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) => <FuelEntryFormScreen vehicle={vehicle} entry={entry} />}
    </VehicleLoader>
  );
}

function ReminderFormRoute({
  route,
}: VehicleRouteProps<{ reminder?: Reminder; serviceType?: ServiceType }>): ReactElement {
  const { vehicleId, ...props } = route.params;
  return (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) => <ReminderFormScreen vehicle={vehicle} {...props} />}
    </VehicleLoader>
  );
}

export const maintenanceScreens = {
  ServiceLog: ServiceLogRoute,
  FuelLog: FuelLogRoute,
  ServiceEntryForm: ServiceEntryFormRoute,
  FuelEntryForm: FuelEntryFormRoute,
  ReminderForm: ReminderFormRoute,
};
