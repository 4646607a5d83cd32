import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useAccountId } from "@/api/ApiContext";
import { useServices } from "@/services/ServicesContext";
import { DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";

import { useOwnedVehicles, type Vehicle } from "./queries";

const STORAGE_KEY = "selectedVehicleId";

interface VehicleSelection {
  /** Null for a guest, without an owned vehicle, and while loading. */
  vehicle: Vehicle | null;
  selectVehicle: (vehicleId: string) => void;
}

/** The vehicle of the next ride: the account's last choice if it still exists, or else its oldest. */
export function useSelectedVehicle(): VehicleSelection {
  const { database, reportError } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useAccountId() ?? DEVICE_OWNER_ID;
  const ownedVehicles = useOwnedVehicles();
  const queryKey = [STORAGE_KEY, ownerId];
  const { data: selectedId, isPending } = useQuery({
    queryKey,
    queryFn: () => readValue<string>(database, ownerId, STORAGE_KEY),
    networkMode: "always",
    staleTime: Infinity,
    meta: { persistence: "never" },
  });

  function selectVehicle(vehicleId: string): void {
    queryClient.setQueryData(queryKey, vehicleId);
    writeValue(database, ownerId, STORAGE_KEY, vehicleId).catch(reportError);
  }

  const vehicle = ownedVehicles.find(({ id }) => id === selectedId) ?? ownedVehicles[0] ?? null;
  return { vehicle: isPending ? null : vehicle, selectVehicle };
}
