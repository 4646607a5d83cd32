import type { LocationFix } from "@/services/location";

import { closeDriftFilter, createDriftFilter, type DriftFilter, filterDrift } from "./driftFilter";
import { MAX_SPEED_MPS } from "./geometry";
import {
  EMPTY_OUTLIER_FILTER,
  filterOutliers,
  flushCandidates,
  isUsableFix,
  measureClockJumpMs,
  type OutlierFilter,
} from "./outlierFilter";
import {
  advanceClock,
  convertFixTime,
  createRideClock,
  excludeEarlierFixes,
  getRideTimeMs,
  removeClockJump,
  type RideClock,
} from "./rideClock";
import { filterSparseSpikes } from "./sparseSpikeFilter";
import { addPoint, convertToFigures, EMPTY_STATISTICS, type RideStatistics } from "./statistics";
import type { RideFigures, RidePoint, RideState } from "./types";

/** Finishing a shorter ride asks whether to discard it. */
export const MIN_RIDE_DISTANCE_M = 100;

/** The whole state of an active ride. It is stored as JSON: a new required field needs a migration. */
export interface RideSession {
  state: RideState;
  clock: RideClock;
  /** A possible spike, which the next fix confirms or drops. */
  suspectFix?: LocationFix;
  outliers: OutlierFilter;
  drift: DriftFilter;
  statistics: RideStatistics;
  segment: number;
  pointCount: number;
  /** The moving time of the closed segments. */
  closedMovingMs: number;
  /** The time that was not recorded because updates had stopped, until the rider has seen it. */
  gapMs: number | null;
}

/** The session after an input, and the points that the input adds to the track. */
export interface RideStep {
  session: RideSession;
  points: RidePoint[];
}

export function startSession(nowMs: number): RideSession {
  return {
    state: "recording",
    clock: createRideClock(nowMs),
    outliers: EMPTY_OUTLIER_FILTER,
    drift: createDriftFilter(nowMs),
    statistics: EMPTY_STATISTICS,
    segment: 0,
    pointCount: 0,
    closedMovingMs: 0,
    gapMs: null,
  };
}

function advanceSession(session: RideSession, nowMs: number): RideSession {
  return { ...session, clock: advanceClock(session.clock, nowMs) };
}

export function getFigures(session: RideSession): RideFigures {
  const openMovingMs =
    session.state === "recording" ? getRideTimeMs(session.clock) - session.drift.startTimeMs : 0;
  const durationMs = session.closedMovingMs + openMovingMs;
  return convertToFigures({ ...session.statistics, durationMs });
}

/** When the last segment closed: at Finish, or at the pause that preceded it. */
export function getEndTimeMs(session: RideSession): number | null {
  return session.state === "finished" ? session.drift.startTimeMs : null;
}

// The helpers below update a step that their caller has just created.

function appendPoints(step: RideStep, fixes: readonly LocationFix[]): void {
  for (const fix of fixes) {
    const { pointCount, segment, statistics } = step.session;
    const point = { ...fix, seq: pointCount, segment };
    step.points.push(point);
    step.session.pointCount += 1;
    step.session.statistics = addPoint(statistics, point);
  }
}

function appendMovement(step: RideStep, fixes: readonly LocationFix[]): void {
  for (const fix of fixes) {
    const { filter, kept } = filterDrift(step.session.drift, fix);
    step.session.drift = filter;
    appendPoints(step, kept);
  }
}

function closeSegment(step: RideStep, endTimeMs: number): void {
  const { session } = step;
  const closingFixes = closeDriftFilter(session.drift, endTimeMs);
  appendPoints(step, closingFixes);
  session.closedMovingMs += endTimeMs - session.drift.startTimeMs;
  if (session.drift.anchor) session.segment += 1;
  session.drift = createDriftFilter(endTimeMs);
}

/** The distance of a jump is not counted. A position that the rider never left was wrong. */
function splitAtJump(step: RideStep): void {
  const { isAnchorKept, window, startTimeMs } = step.session.drift;
  if (isAnchorKept) closeSegment(step, window.at(-1)?.timeMs ?? startTimeMs);
  else step.session.drift = createDriftFilter(startTimeMs);
}

function appendUnlessOutlier(step: RideStep, fix: LocationFix): void {
  const { filter, isJump, passed } = filterOutliers(step.session.outliers, fix);
  step.session.outliers = filter;
  if (isJump) splitAtJump(step);
  appendMovement(step, passed);
}

function appendFix(step: RideStep, fix: LocationFix): void {
  const { session } = step;
  const track = [...(session.outliers.trusted ?? []), ...session.outliers.candidates];
  const { suspectFix, passed } = filterSparseSpikes(track, session.suspectFix, fix);
  session.suspectFix = suspectFix;
  for (const passedFix of passed) appendUnlessOutlier(step, passedFix);
}

function stopRecording(session: RideSession, state: RideState): RideStep {
  const step: RideStep = { session: { ...session, state }, points: [] };
  if (session.state === "recording") {
    if (session.suspectFix) appendUnlessOutlier(step, session.suspectFix);
    appendMovement(step, flushCandidates(step.session.outliers));
    closeSegment(step, getRideTimeMs(session.clock));
    step.session.suspectFix = undefined;
    step.session.outliers = EMPTY_OUTLIER_FILTER;
  }
  return step;
}

function sanitizeFix(fix: LocationFix, timeMs: number): LocationFix {
  const { speedMps, altitudeM } = fix;
  return {
    ...fix,
    timeMs,
    speedMps: speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS ? speedMps : null,
    altitudeM: Number.isFinite(altitudeM) ? altitudeM : null,
  };
}

function assertState(session: RideSession, ...expectedStates: RideState[]): void {
  if (!expectedStates.includes(session.state)) {
    throw new Error(`session.state must be ${expectedStates.join(" or ")}, got ${session.state}`);
  }
}

/** Takes the `fixes` that the device delivered at `nowMs`. They are ignored unless recording. */
export function addFixes(
  session: RideSession,
  fixes: readonly LocationFix[],
  nowMs: number,
): RideStep {
  const step: RideStep = { session: advanceSession(session, nowMs), points: [] };
  if (session.state !== "recording") return step;

  for (const fix of fixes.filter(isUsableFix)) {
    const { clock, timeMs } = convertFixTime(step.session.clock, Math.round(fix.timeMs));
    step.session.clock = clock;
    if (timeMs === null) continue;

    const { outliers, suspectFix } = step.session;
    const jumpMs = suspectFix ? 0 : measureClockJumpMs(outliers, sanitizeFix(fix, timeMs));
    if (jumpMs > 0) step.session.clock = removeClockJump(clock, jumpMs);
    appendFix(step, sanitizeFix(fix, timeMs - jumpMs));
  }
  return step;
}

export function pauseSession(session: RideSession, nowMs: number): RideStep {
  assertState(session, "recording");
  return stopRecording(advanceSession(session, nowMs), "paused");
}

export function resumeSession(session: RideSession, nowMs: number): RideStep {
  assertState(session, "paused");
  const clock = excludeEarlierFixes(advanceClock(session.clock, nowMs));
  const drift = createDriftFilter(getRideTimeMs(clock));
  return { session: { ...session, state: "recording", clock, drift }, points: [] };
}

export function finishSession(session: RideSession, nowMs: number): RideStep {
  assertState(session, "recording", "paused");
  return stopRecording(advanceSession(session, nowMs), "finished");
}

/** Ends the segment when the app last ran and opens a new one at `nowMs`. */
export function interruptSession(session: RideSession, nowMs: number): RideStep {
  const paused = pauseSession(session, session.clock.deviceTimeMs);
  const resumed = resumeSession(paused.session, nowMs).session;
  const gapMs = getRideTimeMs(resumed.clock) - getRideTimeMs(session.clock);
  return { session: { ...resumed, gapMs: (session.gapMs ?? 0) + gapMs }, points: paused.points };
}
