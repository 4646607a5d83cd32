import { readData, type ApiClient, type Schemas } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";
import { listRidePoints, type LocalRide } from "@/features/recording/localRides";
import type { RidePoint } from "@/features/recording/rules/types";
import type { SendContext } from "@/features/uploads/UploadHandler";
import type { SqlExecutor } from "@/services/database";

import type { FinishedLocalRide } from "./rideItems";

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function createSaveRequest(ride: LocalRide, revision = 0): Schemas["SaveRideRequest"] {
  return {
    vehicleId: ride.vehicleId,
    vehicleName: ride.vehicleName,
    state: ride.state,
    revision,
    startedAt: formatTimestamp(ride.startedAtMs),
    endedAt: ride.endedAtMs === null ? null : formatTimestamp(ride.endedAtMs),
    distanceM: ride.distanceM,
    movingSeconds: ride.movingSeconds,
    maxSpeedKmh: ride.maxSpeedKmh,
  };
}

function createPointRequest({ timeMs, ...point }: RidePoint): Schemas["TrackPointRequest"] {
  return { ...point, t: formatTimestamp(timeMs) };
}

/**
 * Resolves once the server has every point. Finish is sent before the points, so that its
 * `missingRanges` resume an interrupted upload where it stopped.
 */
export async function sendRecording(
  api: ApiClient,
  database: SqlExecutor,
  ride: FinishedLocalRide,
  { signal, reportProgress }: SendContext,
): Promise<Schemas["RideDetailResponse"]> {
  const { id, distanceM, movingSeconds, maxSpeedKmh, pointCount } = ride;
  const options = { params: { path: { id } }, signal };

  function sendFinish(): Promise<Schemas["FinishRideResponse"]> {
    const endedAt = formatTimestamp(ride.endedAtMs);
    const body = { endedAt, distanceM, movingSeconds, maxSpeedKmh, pointCount };
    return readData(api.POST("/rides/{id}/finish", { ...options, body }));
  }

  async function sendRange(range: Schemas["SeqRange"]): Promise<void> {
    const endSeq = range.fromSeq + range.count;
    for (let fromSeq = range.fromSeq; fromSeq < endSeq; fromSeq += LIMITS.MAX_POINTS_PER_BATCH) {
      const limit = Math.min(LIMITS.MAX_POINTS_PER_BATCH, endSeq - fromSeq);
      const points = await listRidePoints(database, id, { fromSeq, limit });
      const body = { points: points.map(createPointRequest) };
      await readData(api.POST("/rides/{id}/points", { ...options, body }));
      reportProgress((fromSeq + limit) / pointCount);
    }
  }

  await readData(api.PUT("/rides/{id}", { ...options, body: createSaveRequest(ride) }));
  let previousMissingSeq = -1;
  for (;;) {
    const { ride: serverRide, missingRanges } = await sendFinish();
    const missingSeq = missingRanges[0]?.fromSeq;
    if (missingSeq === undefined) return serverRide;
    if (missingSeq <= previousMissingSeq) {
      throw new Error(`Point seq=${missingSeq} of ${pointCount} is missing after it was sent`);
    }
    previousMissingSeq = missingSeq;
    for (const range of missingRanges) await sendRange(range);
  }
}
