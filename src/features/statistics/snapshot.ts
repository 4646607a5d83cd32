import type { Schemas } from "@/api/client";
import type { RideChange } from "@/features/rides/rideCache";
import type { ServerRide } from "@/features/rides/types";

import { getBucketDay, isInPeriod, type Period } from "./periods";

export type Bucket = Schemas["BucketResponse"];

export interface Scope {
  period: Period;
  vehicleId?: string;
}

/** The server's totals, with what is known about which rides they count. */
export type Snapshot = Schemas["StatisticsResponse"] & {
  scope: Scope;
  /** Of these rides, exactly those in `rides` are counted. */
  resolvedIds: string[];
};

export function createEmptySnapshot(scope: Scope): Snapshot {
  return { scope, buckets: [], rides: [], listedAfter: null, resolvedIds: [] };
}

export function isInScope(ride: ServerRide, { period, vehicleId }: Scope): boolean {
  const isOnVehicle = vehicleId === undefined || ride.vehicleId === vehicleId;
  return ride.state === "finished" && isOnVehicle && isInPeriod(new Date(ride.startedAt), period);
}

/** The version of the ride that the totals hold, if any. */
function findCountedRide(
  snapshot: Snapshot,
  { rideId, previous }: RideChange,
): ServerRide | undefined {
  const { rides, resolvedIds, listedAfter, scope } = snapshot;
  const listedRide = rides.find(({ id }) => id === rideId);
  if (listedRide || !previous || !listedAfter || resolvedIds.includes(rideId)) return listedRide;
  const isTooOldToBeListed = Date.parse(previous.startedAt) <= Date.parse(listedAfter);
  return isTooOldToBeListed && isInScope(previous, scope) ? previous : undefined;
}

function addToBuckets(buckets: Bucket[], period: Period, ride: ServerRide, sign: 1 | -1): Bucket[] {
  const firstDay = getBucketDay(period.kind, new Date(ride.startedAt));
  const bucket = buckets.find((item) => item.firstDay === firstDay);
  const updated = {
    firstDay,
    rideCount: (bucket?.rideCount ?? 0) + sign,
    distanceM: Math.max((bucket?.distanceM ?? 0) + sign * ride.distanceM, 0),
    movingSeconds: Math.max((bucket?.movingSeconds ?? 0) + sign * ride.movingSeconds, 0),
  };
  return [...buckets.filter((item) => item !== bucket), updated].filter(
    ({ rideCount }) => rideCount > 0,
  );
}

/** Makes the totals count `change.next` in place of whichever version they held. Idempotent. */
export function applyRideChange(snapshot: Snapshot, change: RideChange): Snapshot {
  const { scope } = snapshot;
  const counted = findCountedRide(snapshot, change);
  const added = change.next && isInScope(change.next, scope) ? change.next : undefined;
  if (!counted && !added) return snapshot;

  let { buckets } = snapshot;
  if (counted) buckets = addToBuckets(buckets, scope.period, counted, -1);
  if (added) buckets = addToBuckets(buckets, scope.period, added, 1);
  const otherRides = snapshot.rides.filter(({ id }) => id !== change.rideId);
  return {
    ...snapshot,
    buckets,
    rides: added ? [...otherRides, added] : otherRides,
    resolvedIds: [...new Set([...snapshot.resolvedIds, change.rideId])],
  };
}

export function sumBuckets(buckets: readonly Bucket[]): Omit<Bucket, "firstDay"> {
  return buckets.reduce(
    (sum, bucket) => ({
      rideCount: sum.rideCount + bucket.rideCount,
      distanceM: sum.distanceM + bucket.distanceM,
      movingSeconds: sum.movingSeconds + bucket.movingSeconds,
    }),
    { rideCount: 0, distanceM: 0, movingSeconds: 0 },
  );
}
