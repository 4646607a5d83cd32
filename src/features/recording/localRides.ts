import type { SqlExecutor } from "@/services/database";

import type { RideFigures, RidePoint, RideState } from "./rules/types";

/** A ride recorded on this phone. */
export interface LocalRide extends RideFigures {
  /** A UUID generated on the phone, which the server keeps. */
  id: string;
  ownerId: string;
  vehicleId: string;
  /** The vehicle's name when the ride started. */
  vehicleName: string;
  state: RideState;
  startedAtMs: number;
  endedAtMs: number | null;
  pointCount: number;
}

const SELECT_RIDES = `
  SELECT id, owner_id AS ownerId, vehicle_id AS vehicleId, vehicle_name AS vehicleName, state,
    started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs, distance_m AS distanceM,
    moving_seconds AS movingSeconds, max_speed_kmh AS maxSpeedKmh, point_count AS pointCount
  FROM local_rides`;

/** Rejects when `ride` is active and its owner already has an active ride. */
export async function insertLocalRide(database: SqlExecutor, ride: LocalRide): Promise<void> {
  await database.execute(
    `INSERT INTO local_rides (id, owner_id, vehicle_id, vehicle_name, state, started_at_ms,
       ended_at_ms, distance_m, moving_seconds, max_speed_kmh, point_count)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ride.id,
      ride.ownerId,
      ride.vehicleId,
      ride.vehicleName,
      ride.state,
      ride.startedAtMs,
      ride.endedAtMs,
      ride.distanceM,
      ride.movingSeconds,
      ride.maxSpeedKmh,
      ride.pointCount,
    ],
  );
}

/** Writes the state and figures of `ride`, and the `checkpoint` that a relaunch resumes from. */
export async function updateLocalRide(
  database: SqlExecutor,
  ride: LocalRide,
  checkpoint: object | null,
): Promise<void> {
  await database.execute(
    `UPDATE local_rides SET state = ?, ended_at_ms = ?, distance_m = ?, moving_seconds = ?,
       max_speed_kmh = ?, point_count = ?, checkpoint = ?
     WHERE id = ?`,
    [
      ride.state,
      ride.endedAtMs,
      ride.distanceM,
      ride.movingSeconds,
      ride.maxSpeedKmh,
      ride.pointCount,
      checkpoint && JSON.stringify(checkpoint),
      ride.id,
    ],
  );
}

export async function readCheckpoint<Checkpoint>(
  database: SqlExecutor,
  rideId: string,
): Promise<Checkpoint | null> {
  const row = await database.selectFirst<{ checkpoint: string | null }>(
    "SELECT checkpoint FROM local_rides WHERE id = ?",
    [rideId],
  );
  return row?.checkpoint ? (JSON.parse(row.checkpoint) as Checkpoint) : null;
}

export function findLocalRide(
  database: SqlExecutor,
  ownerId: string,
  rideId: string,
): Promise<LocalRide | null> {
  return database.selectFirst(`${SELECT_RIDES} WHERE owner_id = ? AND id = ?`, [ownerId, rideId]);
}

export function findActiveRide(database: SqlExecutor, ownerId: string): Promise<LocalRide | null> {
  return database.selectFirst(`${SELECT_RIDES} WHERE owner_id = ? AND state != 'finished'`, [
    ownerId,
  ]);
}

/** The ride that the phone's location updates belong to, whichever account owns it. */
export function findRecordingRide(database: SqlExecutor): Promise<LocalRide | null> {
  return database.selectFirst(`${SELECT_RIDES} WHERE state = 'recording'`);
}

/** Also deletes the ride's points. */
export async function deleteLocalRide(
  database: SqlExecutor,
  ownerId: string,
  rideId: string,
): Promise<void> {
  await database.execute("DELETE FROM local_rides WHERE owner_id = ? AND id = ?", [
    ownerId,
    rideId,
  ]);
}

/** Moves a finished ride and its points to `newRideId`. Call it inside a transaction. */
export async function changeLocalRideId(
  transaction: SqlExecutor,
  ride: LocalRide,
  newRideId: string,
): Promise<void> {
  await insertLocalRide(transaction, { ...ride, id: newRideId });
  await transaction.execute("UPDATE local_ride_points SET ride_id = ? WHERE ride_id = ?", [
    newRideId,
    ride.id,
  ]);
  await deleteLocalRide(transaction, ride.ownerId, ride.id);
}

export async function insertRidePoints(
  database: SqlExecutor,
  rideId: string,
  points: readonly RidePoint[],
): Promise<void> {
  for (const point of points) {
    await database.execute(
      `INSERT INTO local_ride_points (ride_id, seq, lat, lng, accuracy_m, time_ms, segment,
         speed_mps, altitude_m)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        rideId,
        point.seq,
        point.lat,
        point.lng,
        point.accuracyM,
        point.timeMs,
        point.segment,
        point.speedMps,
        point.altitudeM,
      ],
    );
  }
}

/** In `seq` order: at most `limit` points from `fromSeq`, or all of them by default. */
export function listRidePoints(
  database: SqlExecutor,
  rideId: string,
  { fromSeq = 0, limit = -1 }: { fromSeq?: number; limit?: number } = {},
): Promise<RidePoint[]> {
  return database.selectAll(
    `SELECT seq, lat, lng, accuracy_m AS accuracyM, time_ms AS timeMs, segment,
       speed_mps AS speedMps, altitude_m AS altitudeM
     FROM local_ride_points WHERE ride_id = ? AND seq >= ? ORDER BY seq LIMIT ?`,
    [rideId, fromSeq, limit],
  );
}
