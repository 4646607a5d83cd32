import type { LocationFix } from "@/services/location";

interface Position {
  lat: number;
  lng: number;
}

type TimedPosition = Position & { timeMs: number };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ASSUMED_ACCURACY_M = 5;

export const KMH_PER_MPS = 3.6;
export const MAX_SPEED_MPS = 300 / KMH_PER_MPS;

/** The haversine distance. */
export function calculateDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function calculateElapsedSeconds(from: TimedPosition, to: TimedPosition): number {
  return (to.timeMs - from.timeMs) / 1000;
}

/** The straight-line speed, or 0 when no time has elapsed. */
export function calculateSpeedMps(from: TimedPosition, to: TimedPosition): number {
  const seconds = calculateElapsedSeconds(from, to);
  return seconds > 0 ? calculateDistanceM(from, to) / seconds : 0;
}

/** Where a vehicle that leaves `origin` with the velocity between two fixes is at `timeMs`. */
export function predictPosition(
  [first, second]: readonly [TimedPosition, TimedPosition],
  origin: TimedPosition,
  timeMs: number,
): Position {
  const ratio = (timeMs - origin.timeMs) / (second.timeMs - first.timeMs);
  return {
    lat: origin.lat + (second.lat - first.lat) * ratio,
    lng: origin.lng + (second.lng - first.lng) * ratio,
  };
}

/** Applies `calculate` to each pair of consecutive `items`. */
export function mapLegs<Item>(
  items: readonly Item[],
  calculate: (from: Item, to: Item) => number,
): number[] {
  return items.slice(1).map((to, index) => calculate(items[index] as Item, to));
}

export function calculatePathLengthM(path: readonly Position[]): number {
  return mapLegs(path, calculateDistanceM).reduce((sum, lengthM) => sum + lengthM, 0);
}

export function getAccuracyM(fix: LocationFix): number {
  return fix.accuracyM || ASSUMED_ACCURACY_M;
}
