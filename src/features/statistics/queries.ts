import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";
import { listChangedRideIds } from "@/features/rides/mergeRides";
import { useUploadQueue } from "@/features/uploads/UploadQueueContext";
import { getTimeZone } from "@/utils/getTimeZone";

import type { Scope, Snapshot } from "./snapshot";
import { statisticsKeys } from "./statisticsCache";

export function useSnapshotQuery(scope: Scope): UseQueryResult<Snapshot> {
  const api = useApi();
  const { store } = useUploadQueue();
  const [timeZone] = useState(getTimeZone);
  const { period, vehicleId } = scope;

  return useQuery({
    queryKey: statisticsKeys.getTotals(scope, timeZone),
    async queryFn({ signal }) {
      // The queue sends the oldest items first, so only those can have reached the server.
      const rideIds = listChangedRideIds(store.getState().items).slice(
        0,
        LIMITS.MAX_STATISTICS_QUERIED_RIDES,
      );
      const query = { period: period.kind, day: period.firstDay, timeZone, vehicleId, rideIds };
      const response = await readData(api.GET("/statistics", { params: { query }, signal }));
      return { ...response, scope, resolvedIds: rideIds };
    },
    enabled: useAccountId() !== null,
  });
}

export function useRoutesQuery(scope: Scope): UseQueryResult<Schemas["RideRouteResponse"][]> {
  const api = useApi();
  const [timeZone] = useState(getTimeZone);
  const { period, vehicleId } = scope;
  const query = { period: period.kind, day: period.firstDay, timeZone, vehicleId };
  const isShortPeriod = period.kind === "week" || period.kind === "month";

  return useQuery({
    queryKey: statisticsKeys.getRoutes(scope, timeZone),
    queryFn: ({ signal }) => readData(api.GET("/statistics/routes", { params: { query }, signal })),
    enabled: useAccountId() !== null,
    // A year's routes would slow every save of the cache.
    meta: { persistence: isShortPeriod ? "recent" : "never" },
  });
}
