import type { SqlExecutor } from "@/services/database";

import { EMPTY_ROUTE, extendRoute, type LiveRoute } from "./liveRoute";
import {
  insertRidePoints,
  listRidePoints,
  type LocalRide,
  readCheckpoint,
  updateLocalRide,
} from "./localRides";
import { getEndTimeMs, getFigures, type RideSession, type RideStep } from "./rules/rideSession";
import type { RidePoint } from "./rules/types";

/** The recorder's working copy of a ride. It is ahead of SQLite only after a failed write. */
export interface ActiveRide {
  ride: LocalRide;
  session: RideSession;
  route: LiveRoute;
  unsavedPoints: RidePoint[];
}

export async function loadActiveRide(database: SqlExecutor, ride: LocalRide): Promise<ActiveRide> {
  const session = await readCheckpoint<RideSession>(database, ride.id);
  if (!session) throw new Error(`active ride ${ride.id} has no checkpoint`);
  const route = extendRoute(EMPTY_ROUTE, await listRidePoints(database, ride.id));
  return { ride, session, route, unsavedPoints: [] };
}

export function applyStep(active: ActiveRide, { session, points }: RideStep): ActiveRide {
  return {
    ride: {
      ...active.ride,
      ...getFigures(session),
      state: session.state,
      endedAtMs: getEndTimeMs(session),
      pointCount: session.pointCount,
    },
    session,
    route: extendRoute(active.route, points),
    unsavedPoints: [...active.unsavedPoints, ...points],
  };
}

export async function writeActiveRide(
  transaction: SqlExecutor,
  { ride, session, unsavedPoints }: ActiveRide,
): Promise<void> {
  await updateLocalRide(transaction, ride, ride.state === "finished" ? null : session);
  await insertRidePoints(transaction, ride.id, unsavedPoints);
}
