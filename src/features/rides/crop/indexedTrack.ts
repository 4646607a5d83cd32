import {
  addPoint,
  convertToFigures,
  EMPTY_STATISTICS,
  type RideStatistics,
} from "@/features/recording/rules/statistics";
import type { RideFigures, RidePoint } from "@/features/recording/rules/types";

/** Both ends are inclusive. A point's index is its `seq`, because an uploaded ride has no gaps. */
export interface PointRange {
  first: number;
  last: number;
}

/** A ride's points with the ride rules' running totals, so that a drag does not rerun the rules. */
export interface IndexedTrack {
  points: RidePoint[];
  distancesM: number[];
  /** Moving time, which is also the horizontal axis of the speed chart. */
  durationsMs: number[];
  /** The speed that the rules credit at each point. */
  speedsMps: number[];
  totals: RideStatistics;
}

/** The rules derive a speed from fewer points than this, so a crop changes no later speed. */
const HEAD_POINT_COUNT = 16;

export function createIndexedTrack(): IndexedTrack {
  return { points: [], distancesM: [], durationsMs: [], speedsMps: [], totals: EMPTY_STATISTICS };
}

export function appendPoints(track: IndexedTrack, points: readonly RidePoint[]): void {
  for (const point of points) {
    track.totals = addPoint({ ...track.totals, maxSpeedMps: 0 }, point);
    track.points.push(point);
    track.distancesM.push(track.totals.distanceM);
    track.durationsMs.push(track.totals.durationMs);
    track.speedsMps.push(track.totals.maxSpeedMps);
  }
}

/** Equals `calculateFigures` of the range's points. */
export function calculateRangeFigures(track: IndexedTrack, range: PointRange): RideFigures {
  const { first, last } = range;
  const headStop = Math.min(first + HEAD_POINT_COUNT, last + 1);
  let { maxSpeedMps } = track.points.slice(first, headStop).reduce(addPoint, EMPTY_STATISTICS);
  for (let index = headStop; index <= last; index += 1) {
    const speedMps = track.speedsMps[index] ?? 0;
    if (speedMps > maxSpeedMps) maxSpeedMps = speedMps;
  }
  const getIncrease = (totals: number[]): number => (totals[last] ?? 0) - (totals[first] ?? 0);
  return convertToFigures({
    distanceM: getIncrease(track.distancesM),
    durationMs: getIncrease(track.durationsMs),
    maxSpeedMps,
    window: [],
  });
}

/** A point's position on the chart, from 0 to 1. */
export function getFraction({ durationsMs, totals }: IndexedTrack, index: number): number {
  return (durationsMs[index] ?? 0) / (totals.durationMs || 1);
}

export function findNearestIndex(track: IndexedTrack, fraction: number): number {
  let low = 0;
  let high = track.points.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getFraction(track, middle) < fraction) low = middle;
    else high = middle;
  }
  return fraction - getFraction(track, low) <= getFraction(track, high) - fraction ? low : high;
}

/** Moves one end to `index`, or as far as leaves two points in the range. */
export function moveEnd(
  track: IndexedTrack,
  range: PointRange,
  end: keyof PointRange,
  index: number,
): PointRange {
  const [min, max] =
    end === "first" ? [0, range.last - 1] : [range.first + 1, track.points.length - 1];
  return { ...range, [end]: Math.min(Math.max(index, min), max) };
}

/** Moves one end by a fraction of the chart, and by at least one point. */
export function stepEnd(
  track: IndexedTrack,
  range: PointRange,
  end: keyof PointRange,
  fraction: number,
): PointRange {
  const index = findNearestIndex(track, getFraction(track, range[end]) + fraction);
  const steppedIndex =
    fraction > 0 ? Math.max(index, range[end] + 1) : Math.min(index, range[end] - 1);
  return moveEnd(track, range, end, steppedIndex);
}
