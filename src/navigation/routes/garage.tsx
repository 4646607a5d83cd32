import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AddVehicleScreen } from "@/features/garage/AddVehicleScreen";
import { EditVehicleScreen } from "@/features/garage/EditVehicleScreen";
import { GarageScreen } from "@/features/garage/GarageScreen";
import type { VehicleKind } from "@/features/garage/queries";
import { VehicleLoader } from "@/features/garage/VehicleLoader";

export function GarageRoute(): ReactElement {
  return <GarageScreen />;
}

function AddVehicleRoute({ route }: StaticScreenProps<{ kind: VehicleKind }>): ReactElement {
  return <AddVehicleScreen {...route.params} />;
}

function EditVehicleRoute({
  route,
}: StaticScreenProps<{ vehicleId: string; movesToOwned?: boolean }>): ReactElement {
  const { vehicleId, movesToOwned } = route.params;
  return (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) => <EditVehicleScreen vehicle={vehicle} movesToOwned={movesToOwned} />}
    </VehicleLoader>
  );
}

export const garageScreens = {
  AddVehicle: AddVehicleRoute,
  EditVehicle: EditVehicleRoute,
};
