import { parse } from "csv-parse/sync";
import { z } from "zod";

import {
  addFixes,
  finishSession,
  getFigures,
  pauseSession,
  resumeSession,
  type RideStep,
  startSession,
} from "@/features/recording/rules/rideSession";
import type { RideFigures, RidePoint } from "@/features/recording/rules/types";
import type { LocationFix } from "@/services/location";

interface GpsLogRow extends LocationFix {
  segment: number;
}

interface ReplayResult {
  figures: RideFigures & { segmentCount: number };
  points: RidePoint[];
}

const numberCell = z.string().min(1).pipe(z.coerce.number());
const optionalCell = z.union([z.literal("").transform(() => null), numberCell]);
const rowSchema = z.object({
  timestamp_ms: numberCell,
  lat: numberCell,
  lng: numberCell,
  accuracy_m: optionalCell,
  speed_mps: optionalCell,
  segment: numberCell,
});

export function parseGpsLog(csv: string): GpsLogRow[] {
  const records = parse(csv, { columns: true, bom: true, trim: true, skip_empty_lines: true });
  return records.map((record, index) => {
    const { data, error } = rowSchema.safeParse(record);
    if (error)
      throw new Error(`row ${index + 1}: ${error.issues[0]?.path.join()} must be a number`);
    return {
      timeMs: data.timestamp_ms,
      lat: data.lat,
      lng: data.lng,
      accuracyM: data.accuracy_m,
      speedMps: data.speed_mps,
      altitudeM: null,
      segment: data.segment,
    };
  });
}

/**
 * A log does not hold the device clock, so this derives it. It follows the timestamps, except at a
 * row that repeats an earlier one or is a single late one: those arrived without the clock moving.
 */
function deriveDeviceTimes(rows: readonly GpsLogRow[]): number[] {
  const seenKeys = new Set<string>();
  let nowMs = -Infinity;
  return rows.map(({ timeMs, lat, lng }, index) => {
    const key = `${timeMs},${lat},${lng}`;
    const isLate = timeMs < nowMs && (rows[index + 1]?.timeMs ?? Infinity) > nowMs;
    if (!seenKeys.has(key) && !isLate) nowMs = timeMs;
    seenKeys.add(key);
    return nowMs;
  });
}

/** Records `rows` as one ride. A change of `segment` is a pause between the two rows. */
export function replayGpsLog(rows: readonly GpsLogRow[]): ReplayResult {
  const deviceTimes = deriveDeviceTimes(rows);
  const points: RidePoint[] = [];
  let session = startSession(rows[0]?.timeMs ?? 0);

  function applyStep(step: RideStep): void {
    session = step.session;
    points.push(...step.points);
  }

  rows.forEach(({ segment, ...fix }, index) => {
    const nowMs = deviceTimes[index] ?? fix.timeMs;
    if (index > 0 && segment !== rows[index - 1]?.segment) {
      applyStep(pauseSession(session, session.clock.deviceTimeMs));
      applyStep(resumeSession(session, nowMs));
    }
    applyStep(addFixes(session, [fix], nowMs));
  });
  applyStep(finishSession(session, session.clock.deviceTimeMs));

  const segmentCount = new Set(points.map((point) => point.segment)).size;
  return { figures: { ...getFigures(session), segmentCount }, points };
}
