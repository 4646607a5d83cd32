import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { isNotFoundError } from "@/api/errors";
import { useLocalizeVehicleName } from "@/features/garage/useLocalizeVehicleName";
import { useUploadItems } from "@/features/uploads/UploadQueueContext";

import { applyQueuedChanges, isDeletionPending, listLocalRides } from "./mergeRides";
import { findListedRide } from "./rideCache";
import { rideKeys } from "./rideKeys";
import type { RideDetail, ServerRideDetail } from "./types";

export interface RideResult {
  /** Null when the ride does not exist, and undefined while `query` has yet to tell. */
  ride: RideDetail | null | undefined;
  query: UseQueryResult<ServerRideDetail | null>;
}

/** One ride, from the upload queue, the server or a cached list, in that order. */
export function useRide(rideId: string): RideResult {
  const api = useApi();
  const queryClient = useQueryClient();
  const items = useUploadItems();
  const localizeVehicleName = useLocalizeVehicleName();
  const localRide = listLocalRides(items).find(({ id }) => id === rideId);

  const query = useQuery({
    queryKey: rideKeys.getDetail(rideId),
    async queryFn({ signal }) {
      try {
        return await readData(api.GET("/rides/{id}", { params: { path: { id: rideId } }, signal }));
      } catch (error) {
        if (!isNotFoundError(error)) throw error;
        // The list that led here still shows the ride.
        void queryClient.invalidateQueries({ queryKey: rideKeys.lists });
        return null;
      }
    },
    enabled: useAccountId() !== null && !localRide,
  });

  if (isDeletionPending(rideId, items)) return { ride: null, query };
  const ride =
    localRide ?? (query.data === undefined ? findListedRide(queryClient, rideId) : query.data);
  return { ride: ride && localizeVehicleName(applyQueuedChanges(ride, items)), query };
}
