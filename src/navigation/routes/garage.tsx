import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { CatalogModel } from "@/features/catalog/queries";
import { VehicleDetailScreen } from "@/features/garage/detail/VehicleDetailScreen";
import { AddVehicleScreen } from "@/features/garage/form/AddVehicleScreen";
import { EditVehicleScreen } from "@/features/garage/form/EditVehicleScreen";
import type { VehicleKind } from "@/features/garage/queries";
import { VehicleLoader } from "@/features/garage/VehicleLoader";
import { GarageScreen } from "@/features/garage/GarageScreen";
import { MaintenanceCards } from "@/features/maintenance/MaintenanceCards";
import { useSellAction } from "@/features/market/useSellAction";
import { RecentRides } from "@/features/rides/RecentRides";
import { useVehicleTotals } from "@/features/statistics/useVehicleTotals";
import { useWidgetSlots } from "@/features/widget/useWidgetSlots";

export function GarageRoute(): ReactElement {
  return <GarageScreen />;
}

function AddVehicleRoute({
  route,
}: StaticScreenProps<{
  kind: VehicleKind;
  model?: CatalogModel;
  modelName?: string;
}>): ReactElement {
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

function VehicleDetailRoute({ route }: StaticScreenProps<{ vehicleId: string }>): ReactElement {
  const sellAction = useSellAction(route.params.vehicleId);
  const rideTotals = useVehicleTotals(route.params.vehicleId);
  const widget = useWidgetSlots(route.params.vehicleId);
  return (
    <VehicleLoader vehicleId={route.params.vehicleId}>
      {(vehicle) => (
        <VehicleDetailScreen
          vehicle={vehicle}
          rideTotals={rideTotals}
          menuItems={[widget.menuItem, sellAction]}
          cards={
            <>
              <MaintenanceCards vehicle={vehicle} />
              {widget.card}
            </>
          }
          rides={<RecentRides vehicleId={vehicle.id} />}
        />
      )}
    </VehicleLoader>
  );
}

export const garageScreens = {
  AddVehicle: AddVehicleRoute,
  EditVehicle: EditVehicleRoute,
  VehicleDetail: VehicleDetailRoute,
};
