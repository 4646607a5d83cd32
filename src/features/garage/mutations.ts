import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { ApiError, ignoreNotFound, isNotFoundError } from "@/api/errors";
import { findActiveRide } from "@/features/recording/localRides";
import { useServices } from "@/services/ServicesContext";

import { vehicleKeys, type Vehicle } from "./queries";

type NewVehicle = Schemas["CreateVehicleRequest"];
type VehicleChanges = Schemas["UpdateVehicleRequest"];

/** Shows a change at once. The refetch also cancels a request that predates the change. */
function updateCachedVehicles(
  queryClient: QueryClient,
  update: (vehicles: Vehicle[]) => Vehicle[],
): void {
  queryClient.setQueryData<Vehicle[]>(vehicleKeys.list, (vehicles) => vehicles && update(vehicles));
  void queryClient.invalidateQueries({ queryKey: vehicleKeys.list });
  // Other features' data names vehicles too. It is refetched when a screen next mounts it.
  void queryClient.invalidateQueries({ refetchType: "none" });
}

export function cacheVehicle(queryClient: QueryClient, saved: Vehicle): void {
  updateCachedVehicles(queryClient, (vehicles) =>
    vehicles.some((vehicle) => vehicle.id === saved.id)
      ? vehicles.map((vehicle) => (vehicle.id === saved.id ? saved : vehicle))
      : [...vehicles, saved],
  );
}

function removeCachedVehicle(queryClient: QueryClient, id: string): void {
  updateCachedVehicles(queryClient, (vehicles) => vehicles.filter((vehicle) => vehicle.id !== id));
}

/** The server cannot refuse for a ride that this phone has not uploaded yet. */
function useAssertNoActiveRide(): (vehicleId: string) => Promise<void> {
  const accountId = useAccountId();
  const { database } = useServices();
  return async (vehicleId) => {
    const activeRide = accountId ? await findActiveRide(database, accountId) : null;
    if (activeRide?.vehicleId === vehicleId) throw new ApiError(409, "vehicle_has_active_ride");
  };
}

export function useCreateVehicleMutation(): UseMutationResult<Vehicle, Error, NewVehicle> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST("/vehicles", { body })),
    onSuccess: (vehicle) => cacheVehicle(queryClient, vehicle),
  });
}

export function useUpdateVehicleMutation(
  id: string,
): UseMutationResult<Vehicle, Error, VehicleChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  const assertNoActiveRide = useAssertNoActiveRide();
  return useMutation({
    mutationFn: async (body) => {
      // A reading during a ride includes part of it, and the whole ride is added when it ends.
      if (body.mileageKm !== undefined) await assertNoActiveRide(id);
      return readData(api.PATCH("/vehicles/{id}", { params: { path: { id } }, body }));
    },
    onSuccess: (vehicle) => cacheVehicle(queryClient, vehicle),
    onError(error) {
      if (isNotFoundError(error)) removeCachedVehicle(queryClient, id);
    },
  });
}

export function useSetSignaturePhotoMutation(
  id: string,
): UseMutationResult<Vehicle, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (photoId) =>
      readData(
        api.PUT("/vehicles/{id}/signature-photo", { params: { path: { id } }, body: { photoId } }),
      ),
    onSuccess: (vehicle) => cacheVehicle(queryClient, vehicle),
  });
}

export function useDeleteVehicleMutation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const assertNoActiveRide = useAssertNoActiveRide();
  return useMutation({
    mutationFn: async (id) => {
      await assertNoActiveRide(id);
      await readData(api.DELETE("/vehicles/{id}", { params: { path: { id } } })).catch(
        ignoreNotFound,
      );
    },
    onSuccess: (_, id) => removeCachedVehicle(queryClient, id),
  });
}
