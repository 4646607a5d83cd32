import type { LocationFix } from "@/services/location";

import {
  calculateDistanceM,
  calculateElapsedSeconds,
  calculateSpeedMps,
  getAccuracyM,
  MAX_SPEED_MPS,
  predictPosition,
} from "./geometry";

const MAX_ACCURACY_M = 30;
const MAX_ACCELERATION_MPS2 = 10;
/** A vehicle that was faster than this cannot be at exactly the same position on the next fix. */
const MAX_STOPPING_SPEED_MPS = 5;
export const SIGNAL_LOSS_SECONDS = 10;
/** Consistent fixes that confirm a position at the start of a segment or after a signal loss. */
const CONFIRMATION_COUNT = 3;
/** Consistent fixes that overrule the trusted track; a shorter excursion is a spike. */
const OVERRULE_COUNT = 6;
const MIN_CLOCK_JUMP_MS = 30_000;
const MAX_CLOCK_JUMP_INTERVAL_MS = 2000;
/** A vehicle that is faster than this cannot stop within the distance between two fixes. */
const MIN_CLOCK_JUMP_SPEED_MPS = 8;

export type FixPair = [LocationFix, LocationFix];

export interface OutlierFilter {
  /** The last two fixes that passed, which give a position and a velocity. */
  trusted: FixPair | null;
  /** Fixes that are held until later ones confirm or contradict them. */
  candidates: LocationFix[];
}

interface OutlierResult {
  filter: OutlierFilter;
  passed: LocationFix[];
  /** Whether `passed` is confirmed but cannot be reached from the previous fix at 300 km/h. */
  isJump: boolean;
}

export const EMPTY_OUTLIER_FILTER: OutlierFilter = { trusted: null, candidates: [] };

/** Rejects inaccurate and malformed fixes, and the 0,0 that receivers report without a position. */
export function isUsableFix({ timeMs, lat, lng, accuracyM }: LocationFix): boolean {
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  const isAccurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
  return Number.isFinite(timeMs) && hasPosition && isAccurate;
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  return calculateSpeedMps(from, to) <= MAX_SPEED_MPS;
}

/** Whether a vehicle at `origin`, with the velocity between two fixes, can get to `fix`. */
function isPlausible(pair: FixPair, origin: LocationFix, fix: LocationFix): boolean {
  const seconds = calculateElapsedSeconds(origin, fix);
  const pairSeconds = calculateElapsedSeconds(...pair);
  const predicted = predictPosition(pair, origin, fix.timeMs);
  // The velocity is the mean over pairSeconds, so it is already half of that time old at origin.
  const accelerationErrorM = (MAX_ACCELERATION_MPS2 * seconds * (seconds + pairSeconds)) / 2;
  const toleranceM = getAccuracyM(origin) + getAccuracyM(fix) + accelerationErrorM;
  return isReachable(origin, fix) && calculateDistanceM(predicted, fix) <= toleranceM;
}

export function getLastPair(fixes: readonly LocationFix[]): FixPair | null {
  const [first, second] = fixes.slice(-2);
  return first && second ? [first, second] : null;
}

function isRecent(trusted: FixPair | null, fix: LocationFix): boolean {
  return trusted !== null && calculateElapsedSeconds(trusted[1], fix) <= SIGNAL_LOSS_SECONDS;
}

function continuesCandidates({ trusted, candidates }: OutlierFilter, fix: LocationFix): boolean {
  const last = candidates.at(-1);
  const velocity = getLastPair(candidates) ?? trusted;
  return last !== undefined && velocity !== null && isPlausible(velocity, last, fix);
}

/** A lone first fix long before the regular ones is a cached position, not a tunnel. */
function isStaleStart({ trusted, candidates }: OutlierFilter, fix: LocationFix): boolean {
  const pair = getLastPair(candidates);
  if (trusted || !pair) return false;
  return calculateElapsedSeconds(...pair) > 2 * calculateElapsedSeconds(pair[1], fix);
}

function appendCandidate(filter: OutlierFilter, fix: LocationFix): LocationFix[] {
  const last = filter.candidates.at(-1);
  if (!last || !isReachable(last, fix)) return [fix];
  const isConsistent = continuesCandidates(filter, fix) && !isStaleStart(filter, fix);
  return isConsistent ? [...filter.candidates, fix] : [last, fix];
}

function passFixes({ trusted }: OutlierFilter, passed: LocationFix[]): OutlierResult {
  const [first] = passed;
  return {
    filter: { trusted: getLastPair([...(trusted ?? []), ...passed]), candidates: [] },
    passed,
    isJump: trusted !== null && first !== undefined && !isReachable(trusted[1], first),
  };
}

/** Without a signal, some phones repeat their last position under new timestamps. */
function isFrozen(trusted: FixPair, fix: LocationFix): boolean {
  const [, last] = trusted;
  const isRepeat = fix.lat === last.lat && fix.lng === last.lng;
  return isRepeat && calculateSpeedMps(...trusted) > MAX_STOPPING_SPEED_MPS;
}

function contradictsTrack(trusted: FixPair | null, fix: LocationFix): boolean {
  return trusted !== null && !isPlausible(trusted, trusted[1], fix);
}

/** Passes `fix` at once when it continues an undisputed track. Times must increase between calls. */
export function filterOutliers(filter: OutlierFilter, fix: LocationFix): OutlierResult {
  const { trusted } = filter;
  if (trusted && isFrozen(trusted, fix)) return { filter, passed: [], isJump: false };
  if (filter.candidates.length === 0 && isRecent(trusted, fix) && !contradictsTrack(trusted, fix)) {
    return passFixes(filter, [fix]);
  }

  const candidates = appendCandidate(filter, fix);
  const [first = fix] = candidates;
  const requiredCount = contradictsTrack(trusted, first) ? OVERRULE_COUNT : CONFIRMATION_COUNT;
  return candidates.length >= requiredCount
    ? passFixes(filter, candidates)
    : { filter: { trusted, candidates }, passed: [], isJump: false };
}

/**
 * How far the clock jumped forward before `fix`, or 0. After a tunnel the rider is elsewhere; after
 * a clock jump they are still at speed, one step further along the track.
 */
export function measureClockJumpMs({ trusted }: OutlierFilter, fix: LocationFix): number {
  if (!trusted) return 0;
  const [previous, last] = trusted;
  const intervalMs = last.timeMs - previous.timeMs;
  const jumpMs = fix.timeMs - last.timeMs - intervalMs;
  if (jumpMs < MIN_CLOCK_JUMP_MS || intervalMs > MAX_CLOCK_JUMP_INTERVAL_MS) return 0;

  const speedMps = Math.min(calculateSpeedMps(previous, last), fix.speedMps || Infinity);
  const predicted = predictPosition(trusted, last, last.timeMs + intervalMs);
  const isNextStep = calculateDistanceM(predicted, fix) <= calculateDistanceM(previous, last) / 2;
  return speedMps >= MIN_CLOCK_JUMP_SPEED_MPS && isNextStep ? jumpMs : 0;
}

/** The held fixes to keep when the segment ends before they are confirmed. */
export function flushCandidates({ trusted, candidates }: OutlierFilter): LocationFix[] {
  const [first] = candidates;
  if (!first) return [];
  if (!trusted) {
    const pair = getLastPair(candidates);
    return pair && calculateElapsedSeconds(...pair) > SIGNAL_LOSS_SECONDS ? [pair[1]] : candidates;
  }
  const isAccepted =
    candidates.length >= CONFIRMATION_COUNT
      ? isReachable(trusted[1], first)
      : !contradictsTrack(trusted, first);
  return isAccepted ? candidates : [];
}
