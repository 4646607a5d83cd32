import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { formatVehicleName } from "@/features/catalog/formatModelName";

import { applyQueuedMileage, useQueuedMileage } from "./queuedMileage";

export type Vehicle = Schemas["VehicleResponse"];
export type VehicleKind = Schemas["VehicleKind"];

export const vehicleKeys = {
  all: ["vehicles"] as const,
  list: ["vehicles", "list"] as const,
};

/**
 * The whole garage, oldest first, with each `name` in the rider's language. It is always persisted,
 * so that a ride can start offline.
 */
export function useVehiclesQuery(): UseQueryResult<Vehicle[]> {
  const api = useApi();
  const { language } = useTranslation().i18n;
  const additions = useQueuedMileage();
  return useQuery({
    queryKey: vehicleKeys.list,
    queryFn: async ({ signal }) => (await readData(api.GET("/vehicles", { signal }))).items,
    select: useCallback(
      (vehicles: Vehicle[]) =>
        vehicles.map((vehicle) => ({
          ...applyQueuedMileage(vehicle, additions),
          name: formatVehicleName(vehicle, language),
        })),
      [additions, language],
    ),
    enabled: useAccountId() !== null,
    meta: { persistence: "always" },
  });
}

/** The vehicles that a ride can use. Empty for a guest and while the garage loads. */
export function useOwnedVehicles(): Vehicle[] {
  return useVehiclesQuery().data?.filter((vehicle) => vehicle.kind === "owned") ?? [];
}
