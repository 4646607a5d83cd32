import { filterItemsByKind, type UploadItem } from "@/features/uploads/uploadItems";

import type { Ride, ServerRide, ServerRideDetail, UploadStatus } from "./types";
import { RIDE_ITEM_KINDS, type FinishedLocalRide, type RideEdit } from "./upload/rideItems";

function convertLocalRide(ride: FinishedLocalRide): ServerRideDetail {
  return {
    id: ride.id,
    ownerId: ride.ownerId,
    vehicleId: ride.vehicleId,
    vehicleName: ride.vehicleName,
    state: "finished",
    title: null,
    story: null,
    startedAt: new Date(ride.startedAtMs).toISOString(),
    endedAt: new Date(ride.endedAtMs).toISOString(),
    distanceM: ride.distanceM,
    movingSeconds: ride.movingSeconds,
    maxSpeedKmh: ride.maxSpeedKmh,
    pointCount: ride.pointCount,
    isUploadComplete: false,
    mileageStatus: "available",
    thumbnailRoute: [],
    photoIds: [],
    crop: null,
    route: [],
    speedProfileKmh: [],
    pauseCount: 0,
  };
}

/** The finished rides that the server has yet to confirm. */
export function listLocalRides(items: readonly UploadItem[]): ServerRideDetail[] {
  return filterItemsByKind<FinishedLocalRide>(items, RIDE_ITEM_KINDS.recording).map(({ payload }) =>
    convertLocalRide(payload),
  );
}

/** The rides with a queued recording, edit or deletion, oldest item first. */
export function listChangedRideIds(items: readonly UploadItem[]): string[] {
  const { recording, edit, deletion } = RIDE_ITEM_KINDS;
  const kinds: string[] = [recording, edit, deletion];
  const changes = items.filter(({ kind }) => kinds.includes(kind));
  return [...new Set(changes.map(({ subjectId }) => subjectId))];
}

export function isDeletionPending(rideId: string, items: readonly UploadItem[]): boolean {
  return items.some(
    ({ subjectId, kind, refusal }) =>
      subjectId === rideId && kind === RIDE_ITEM_KINDS.deletion && !refusal,
  );
}

function getUploadState(ride: ServerRide, rideItems: readonly UploadItem[]): Ride["uploadState"] {
  if (rideItems.some(({ refusal }) => refusal)) return "refused";
  return rideItems.length === 0 && ride.isUploadComplete ? "uploaded" : "waiting";
}

export function applyQueuedChanges<Base extends ServerRide>(
  ride: Base,
  items: readonly UploadItem[],
): Base & UploadStatus {
  const rideItems = items.filter(({ subjectId }) => subjectId === ride.id);
  const hasKind = (kind: string): boolean => rideItems.some((item) => item.kind === kind);
  const editedRide = filterItemsByKind<RideEdit>(rideItems, RIDE_ITEM_KINDS.edit).reduce(
    (result, { payload }) => ({ ...result, ...payload }),
    ride,
  );
  return {
    ...editedRide,
    isLocal: hasKind(RIDE_ITEM_KINDS.recording),
    uploadState: getUploadState(ride, rideItems),
    isMileagePending: hasKind(RIDE_ITEM_KINDS.mileage),
  };
}

/** Each ride once, newest first. A local ride replaces the server's incomplete copy. */
export function mergeRides(
  serverRides: readonly ServerRide[],
  items: readonly UploadItem[],
  vehicleId?: string,
): Ride[] {
  const ridesById = new Map(
    [...serverRides, ...listLocalRides(items)].map((ride) => [ride.id, ride]),
  );
  const queuedIds = new Set(items.map(({ subjectId }) => subjectId));
  const getItems = (ride: ServerRide): readonly UploadItem[] =>
    queuedIds.has(ride.id) ? items : [];
  return [...ridesById.values()]
    .filter((ride) => !isDeletionPending(ride.id, getItems(ride)))
    .map((ride) => applyQueuedChanges(ride, getItems(ride)))
    .filter((ride) => vehicleId === undefined || ride.vehicleId === vehicleId)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}
