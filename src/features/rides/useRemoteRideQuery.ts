import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { findLocalRide } from "@/features/recording/localRides";
import { listUploadItems } from "@/features/uploads/uploadItems";
import { useServices } from "@/services/ServicesContext";

import { rideKeys } from "./rideKeys";
import type { ServerRide } from "./types";

/** The ride that the server holds as active and that this phone did not record, or null. */
export function useRemoteRideQuery(): UseQueryResult<ServerRide | null> {
  const api = useApi();
  const { database } = useServices();
  const accountId = useAccountId();

  return useQuery({
    queryKey: rideKeys.remoteActive,
    async queryFn({ signal }) {
      const { ride } = await readData(api.GET("/rides/active", { signal }));
      if (!ride || !accountId) return null;
      // A ride discarded on this phone has only its queued deletion left.
      const queuedItems = await listUploadItems(database, accountId, ride.id);
      const isLocal =
        queuedItems.length > 0 || (await findLocalRide(database, accountId, ride.id)) !== null;
      return isLocal ? null : ride;
    },
    enabled: accountId !== null,
    meta: { persistence: "never" },
  });
}
