import type { LocationFix } from "@/services/location";

import {
  calculateDistanceM,
  calculatePathLengthM,
  calculateSpeedMps,
  getAccuracyM,
} from "./geometry";

const WINDOW_SIZE = 5;
const EXIT_FIX_COUNT = 3;
const STOPPED_SPEED_MPS = 0.5;
const RIDING_SPEED_MPS = 2.5;
const MIN_STRAIGHTNESS = 0.85;
const TURNING_SPEED_MPS = 1.5;
const MIN_STEP_M = 8;
const MIN_DRIFT_RADIUS_M = 15;
const PARKED_RADIUS_FACTOR = 2;
const STOPPED_DRIFT_RADIUS_M = 50;
const MIN_STOP_MS = 10_000;
const MAX_SLOW_STEP_MS = 45_000;

/** Keeps the fixes of one segment that show real movement. */
export interface DriftFilter {
  startTimeMs: number;
  /** The position that the next step is measured from. */
  anchor: LocationFix | null;
  /** False until the first step, so that a better first position can replace `anchor`. */
  isAnchorKept: boolean;
  /** When the rider was last seen at `anchor`. */
  restTimeMs: number;
  window: LocationFix[];
  isRiding: boolean;
  /** Android reports an unknown speed as 0, so 0 means stopped only after a positive speed. */
  hasDeviceSpeed: boolean;
}

export function createDriftFilter(startTimeMs: number): DriftFilter {
  return {
    startTimeMs,
    anchor: null,
    isAnchorKept: false,
    restTimeMs: startTimeMs,
    window: [],
    isRiding: false,
    hasDeviceSpeed: false,
  };
}

function getDriftRadiusM(anchor: LocationFix, fix: LocationFix): number {
  return Math.max(MIN_DRIFT_RADIUS_M, 2 * getAccuracyM(anchor), 2 * getAccuracyM(fix));
}

/** The speed from positions, or 0 when they do not leave the drift radius along a line. */
function estimateSpeedMps(window: readonly LocationFix[]): number {
  const [first] = window;
  const last = window.at(-1);
  if (!first || !last || window.length < EXIT_FIX_COUNT) return 0;
  const displacementM = calculateDistanceM(first, last);
  const isTravel =
    displacementM > getDriftRadiusM(first, last) &&
    displacementM >= MIN_STRAIGHTNESS * calculatePathLengthM(window);
  return isTravel ? calculateSpeedMps(first, last) : 0;
}

export function getCurrentSpeedMps({ window, isRiding }: DriftFilter): number {
  const [first, , last] = window.slice(-3);
  const estimatedMps = isRiding && first && last ? calculateSpeedMps(first, last) : 0;
  const speedMps = window.at(-1)?.speedMps || estimatedMps;
  return speedMps < STOPPED_SPEED_MPS ? 0 : speedMps;
}

/** A slow U-turn stays within the drift radius, but unlike jitter it changes heading gradually. */
function isTurning(window: readonly LocationFix[]): boolean {
  const [first, second, third] = window.slice(-3);
  if (!first || !second || !third) return false;
  return (
    calculateSpeedMps(second, third) >= TURNING_SPEED_MPS &&
    calculateDistanceM(first, third) >=
      MIN_STRAIGHTNESS * calculatePathLengthM([first, second, third])
  );
}

function detectRiding(window: readonly LocationFix[], wasRiding: boolean): boolean {
  const [previous, last] = window.slice(-2);
  if (previous?.speedMps && last?.speedMps) {
    return Math.min(previous.speedMps, last.speedMps) >= RIDING_SPEED_MPS;
  }
  return estimateSpeedMps(window) >= RIDING_SPEED_MPS || (wasRiding && isTurning(window));
}

function reportsStop({ hasDeviceSpeed, window }: DriftFilter): boolean {
  return (
    hasDeviceSpeed &&
    window
      .slice(-EXIT_FIX_COUNT)
      .some(({ speedMps }) => speedMps !== null && speedMps < STOPPED_SPEED_MPS)
  );
}

function hasLeftAnchor(filter: DriftFilter, anchor: LocationFix, fix: LocationFix): boolean {
  if (filter.isRiding) {
    return calculateDistanceM(anchor, fix) >= Math.max(MIN_STEP_M, getAccuracyM(fix));
  }
  const isParked = fix.timeMs - anchor.timeMs > MAX_SLOW_STEP_MS;
  const radiusM = Math.max(
    getDriftRadiusM(anchor, fix) * (isParked ? PARKED_RADIUS_FACTOR : 1),
    reportsStop(filter) ? STOPPED_DRIFT_RADIUS_M : 0,
  );
  return filter.window
    .slice(-EXIT_FIX_COUNT)
    .every(
      (recent) => recent.timeMs > anchor.timeMs && calculateDistanceM(anchor, recent) > radiusM,
    );
}

/** The position of `fix` at another time, which adds time to a track but no distance. */
function holdPosition(fix: LocationFix, timeMs: number): LocationFix {
  return { ...fix, timeMs, speedMps: 0 };
}

function getOpeningFixes(filter: DriftFilter, anchor: LocationFix): LocationFix[] {
  if (filter.isAnchorKept) return [];
  return anchor.timeMs > filter.startTimeMs
    ? [holdPosition(anchor, filter.startTimeMs), anchor]
    : [anchor];
}

export function filterDrift(
  previous: DriftFilter,
  fix: LocationFix,
): { filter: DriftFilter; kept: LocationFix[] } {
  const window = [...previous.window.slice(1 - WINDOW_SIZE), fix];
  const filter = {
    ...previous,
    window,
    isRiding: detectRiding(window, previous.isRiding),
    hasDeviceSpeed: previous.hasDeviceSpeed || Boolean(fix.speedMps),
  };
  const { anchor } = filter;

  if (anchor && hasLeftAnchor(filter, anchor, fix)) {
    const kept = getOpeningFixes(filter, anchor);
    if (filter.restTimeMs - anchor.timeMs >= MIN_STOP_MS) {
      kept.push(holdPosition(anchor, filter.restTimeMs));
    }
    kept.push({ ...fix, speedMps: fix.speedMps || null });
    return { filter: { ...filter, anchor: fix, isAnchorKept: true, restTimeMs: fix.timeMs }, kept };
  }
  if (!anchor || (!filter.isAnchorKept && getAccuracyM(fix) < getAccuracyM(anchor) / 2)) {
    return { filter: { ...filter, anchor: fix, restTimeMs: fix.timeMs }, kept: [] };
  }
  const isAtAnchor = calculateDistanceM(anchor, fix) <= getAccuracyM(fix);
  return { filter: isAtAnchor ? { ...filter, restTimeMs: fix.timeMs } : filter, kept: [] };
}

/** The segment's last fixes: the rest of an unfinished step, then the position at `endTimeMs`. */
export function closeDriftFilter(filter: DriftFilter, endTimeMs: number): LocationFix[] {
  const { anchor, window } = filter;
  if (!anchor) return [];
  const latest = window.at(-1) ?? anchor;
  const wasMoving =
    filter.isRiding ||
    (filter.isAnchorKept &&
      !reportsStop(filter) &&
      latest.timeMs - anchor.timeMs <= MAX_SLOW_STEP_MS);
  const last = wasMoving ? latest : anchor;

  const kept = getOpeningFixes(filter, anchor);
  if (last.timeMs > anchor.timeMs) kept.push(last);
  if (endTimeMs > last.timeMs) kept.push(holdPosition(last, endTimeMs));
  return kept;
}
