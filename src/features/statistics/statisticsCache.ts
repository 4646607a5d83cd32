import type { QueryClient } from "@tanstack/react-query";

import type { DerivedCache } from "@/features/rides/rideCache";
import { rideKeys } from "@/features/rides/rideKeys";

import { applyRideChange, type Scope, type Snapshot } from "./snapshot";

const ALL_KEY = [...rideKeys.all, "statistics"] as const;
const TOTALS_KEY = [...ALL_KEY, "totals"] as const;

export const statisticsKeys = {
  getTotals: (scope: Scope, timeZone: string) => [...TOTALS_KEY, scope, timeZone] as const,
  getRoutes: (scope: Scope, timeZone: string) => [...ALL_KEY, "routes", scope, timeZone] as const,
};

/** Keeps every cached period right after an upload, also if it cannot be fetched again. */
export function createStatisticsCache(queryClient: QueryClient): DerivedCache {
  return {
    queryKey: ALL_KEY,
    applyChange(change) {
      for (const [key, snapshot] of queryClient.getQueriesData<Snapshot>({
        queryKey: TOTALS_KEY,
      })) {
        const updated = snapshot && applyRideChange(snapshot, change);
        if (updated !== snapshot) queryClient.setQueryData(key, updated);
      }
    },
  };
}
