import { useCallback } from "react";

import { useVehiclesQuery } from "./queries";

interface VehicleReference {
  vehicleId: string | null;
  vehicleName: string;
}

/**
 * Returns a function that replaces a ride's `vehicleName` with the garage's, which is in the
 * rider's language. The ride of a deleted vehicle keeps its stored name.
 */
export function useLocalizeVehicleName(): <Item extends VehicleReference>(item: Item) => Item {
  const { data: vehicles } = useVehiclesQuery();
  return useCallback(
    (item) => {
      const vehicle = vehicles?.find(({ id }) => id === item.vehicleId);
      return vehicle ? { ...item, vehicleName: vehicle.name } : item;
    },
    [vehicles],
  );
}
