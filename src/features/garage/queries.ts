import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";

export type Vehicle = Schemas["VehicleResponse"];
export type VehicleKind = Schemas["VehicleKind"];

export const vehicleKeys = {
  all: ["vehicles"] as const,
  list: ["vehicles", "list"] as const,
};

/** The whole garage, oldest first. It is always persisted, so that a ride can start offline. */
export function useVehiclesQuery(): UseQueryResult<Vehicle[]> {
  const api = useApi();
  return useQuery({
    queryKey: vehicleKeys.list,
    queryFn: async ({ signal }) => (await readData(api.GET("/vehicles", { signal }))).items,
    enabled: useAccountId() !== null,
    meta: { persistence: "always" },
  });
}

/** The vehicles that a ride can use. Empty for a guest and while the garage loads. */
export function useOwnedVehicles(): Vehicle[] {
  return useVehiclesQuery().data?.filter((vehicle) => vehicle.kind === "owned") ?? [];
}
