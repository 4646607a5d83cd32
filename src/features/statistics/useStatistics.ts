import { useQueryClient, type QueryClient, type UseQueryResult } from "@tanstack/react-query";

import { applyQueuedChanges, listChangedRideIds, mergeRides } from "@/features/rides/mergeRides";
import { findCachedRide } from "@/features/rides/rideCache";
import type { Ride } from "@/features/rides/types";
import { useRides } from "@/features/rides/useRides";
import type { UploadItem } from "@/features/uploads/uploadItems";
import { useUploadItems } from "@/features/uploads/UploadQueueContext";

import { useSnapshotQuery } from "./queries";
import {
  applyRideChange,
  createEmptySnapshot,
  sumBuckets,
  type Bucket,
  type Scope,
  type Snapshot,
} from "./snapshot";

export interface Statistics extends Omit<Bucket, "firstDay"> {
  buckets: Bucket[];
  longestRide: Ride | undefined;
  /** True when the server's totals are unavailable, so that only the phone's rides are counted. */
  isPartial: boolean;
}

interface StatisticsResult {
  statistics: Statistics | undefined;
  query: UseQueryResult<Snapshot>;
}

function applyQueue(
  snapshot: Snapshot,
  items: readonly UploadItem[],
  queryClient: QueryClient,
): Snapshot {
  return listChangedRideIds(items).reduce((result, rideId) => {
    const previous =
      findCachedRide(queryClient, rideId) ?? snapshot.rides.find(({ id }) => id === rideId);
    const rideItems = items.filter(({ subjectId }) => subjectId === rideId);
    const [next] = mergeRides(previous ? [previous] : [], rideItems);
    return applyRideChange(result, { rideId, previous, next });
  }, snapshot);
}

function countRides(scope: Scope, rides: readonly Ride[]): Snapshot {
  return rides.reduce(
    (result, ride) => applyRideChange(result, { rideId: ride.id, next: ride }),
    createEmptySnapshot(scope),
  );
}

/** The server's totals with the queued rides, edits and deletions, each ride counted once. */
export function useStatistics(scope: Scope): StatisticsResult {
  const queryClient = useQueryClient();
  const query = useSnapshotQuery(scope);
  const items = useUploadItems();
  const { rides: cachedRides } = useRides();
  const { data, isPaused } = query;
  if (!data && !isPaused) return { statistics: undefined, query };

  const { buckets, rides } = data
    ? applyQueue(data, items, queryClient)
    : countRides(scope, cachedRides);
  const [longest] = [...rides].sort((first, second) => second.distanceM - first.distanceM);
  const longestRide = longest && applyQueuedChanges(longest, items);
  return { statistics: { ...sumBuckets(buckets), buckets, longestRide, isPartial: !data }, query };
}
