import type { LocationFix } from "@/services/location";

import {
  calculateDistanceM,
  calculateElapsedSeconds,
  calculateSpeedMps,
  getAccuracyM,
  predictPosition,
} from "./geometry";
import { type FixPair, getLastPair, SIGNAL_LOSS_SECONDS } from "./outlierFilter";

const MAX_DENSE_INTERVAL_SECONDS = 2;
const MIN_SUSPECT_OFFSET_M = 50;
/** Lower than the peak that the outlier filter allows, because it must last for two intervals. */
const MAX_SUSTAINED_ACCELERATION_MPS2 = 5;
const MIN_SPIKE_SPEED_GAIN_MPS = 5;

interface SparseSpikeResult {
  /** The fix that is held until the next one. */
  suspectFix?: LocationFix;
  passed: LocationFix[];
}

function isSuspect(track: readonly LocationFix[], fix: LocationFix): boolean {
  const pair = getLastPair(track);
  if (!pair) return false;
  const [, last] = pair;
  const seconds = calculateElapsedSeconds(last, fix);
  return (
    seconds > MAX_DENSE_INTERVAL_SECONDS &&
    seconds <= SIGNAL_LOSS_SECONDS &&
    calculateDistanceM(predictPosition(pair, last, fix.timeMs), fix) > MIN_SUSPECT_OFFSET_M
  );
}

/** A spike lies far from the line between its neighbours, and unlike a fast turn it adds speed. */
function isSpike(pair: FixPair, fix: LocationFix, next: LocationFix): boolean {
  const [, previous] = pair;
  const interpolated = predictPosition([previous, next], previous, fix.timeMs);
  const secondsSquared =
    calculateElapsedSeconds(previous, fix) * calculateElapsedSeconds(fix, next);
  const turnOffsetM = (MAX_SUSTAINED_ACCELERATION_MPS2 * secondsSquared) / 2;
  const toleranceM = getAccuracyM(previous) + getAccuracyM(fix) + turnOffsetM;
  const legSpeedMps = Math.max(calculateSpeedMps(previous, fix), calculateSpeedMps(fix, next));
  return (
    calculateDistanceM(interpolated, fix) > toleranceM &&
    legSpeedMps > calculateSpeedMps(...pair) + MIN_SPIKE_SPEED_GAIN_MPS
  );
}

/**
 * When fixes are seconds apart, a spike looks like a sharp turn until the next fix arrives.
 * `track` ends with the fixes that passed last, and `suspectFix` is from the previous result.
 */
export function filterSparseSpikes(
  track: readonly LocationFix[],
  suspectFix: LocationFix | undefined,
  fix: LocationFix,
): SparseSpikeResult {
  const pair = getLastPair(track);
  const confirmed = suspectFix && pair && !isSpike(pair, suspectFix, fix) ? [suspectFix] : [];
  return isSuspect([...track, ...confirmed], fix)
    ? { suspectFix: fix, passed: confirmed }
    : { passed: [...confirmed, fix] };
}
