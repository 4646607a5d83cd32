import {
  calculateDistanceM,
  calculateElapsedSeconds,
  calculatePathLengthM,
  calculateSpeedMps,
  KMH_PER_MPS,
  mapLegs,
  MAX_SPEED_MPS,
} from "./geometry";
import type { RideFigures, RidePoint } from "./types";

const WINDOW_SIZE = 6;
const MIN_WINDOW_SECONDS = 4;
/** A device speed is credible up to this multiple of the speed between positions, plus a margin. */
const MAX_DEVICE_SPEED_RATIO = 1.5;
const DEVICE_SPEED_MARGIN_MPS = 3;

/** A running total over stored points only, so that any range of them gives its own figures. */
export interface RideStatistics {
  distanceM: number;
  durationMs: number;
  maxSpeedMps: number;
  /** The last points of the current segment. */
  window: RidePoint[];
}

export const EMPTY_STATISTICS: RideStatistics = {
  distanceM: 0,
  durationMs: 0,
  maxSpeedMps: 0,
  window: [],
};

/** The speed that two consecutive device readings and their positions agree on. */
function getDeviceSpeedMps(previous: RidePoint, point: RidePoint): number | null {
  if (!previous.speedMps || !point.speedMps) return null;
  const speedMps = Math.min(previous.speedMps, point.speedMps);
  const limitMps =
    MAX_DEVICE_SPEED_RATIO * calculateSpeedMps(previous, point) + DEVICE_SPEED_MARGIN_MPS;
  return speedMps <= limitMps ? speedMps : null;
}

/** The mean smooths noise, and the median ignores one displaced point; the lower one counts. */
function estimateSpeedMps(window: readonly RidePoint[], last: RidePoint): number {
  const seconds = calculateElapsedSeconds(window[0] ?? last, last);
  if (seconds < MIN_WINDOW_SECONDS) return 0;
  const legSpeeds = mapLegs(window, calculateSpeedMps).sort((left, right) => left - right);
  const medianMps = legSpeeds[Math.floor((legSpeeds.length - 1) / 2)] ?? 0;
  return Math.min(medianMps, calculatePathLengthM(window) / seconds);
}

export function addPoint(statistics: RideStatistics, point: RidePoint): RideStatistics {
  const previous = statistics.window.at(-1);
  if (previous?.segment !== point.segment) return { ...statistics, window: [point] };

  const window = [...statistics.window.slice(1 - WINDOW_SIZE), point];
  const speedMps = getDeviceSpeedMps(previous, point) ?? estimateSpeedMps(window, point);
  return {
    distanceM: statistics.distanceM + calculateDistanceM(previous, point),
    durationMs: statistics.durationMs + point.timeMs - previous.timeMs,
    maxSpeedMps: Math.max(statistics.maxSpeedMps, Math.min(speedMps, MAX_SPEED_MPS)),
    window,
  };
}

export function convertToFigures(statistics: RideStatistics): RideFigures {
  return {
    distanceM: statistics.distanceM,
    movingSeconds: Math.round(statistics.durationMs / 1000),
    maxSpeedKmh: statistics.maxSpeedMps * KMH_PER_MPS,
  };
}

/** The figures of any consecutive range of a ride's stored points. */
export function calculateFigures(points: readonly RidePoint[]): RideFigures {
  return convertToFigures(points.reduce(addPoint, EMPTY_STATISTICS));
}
