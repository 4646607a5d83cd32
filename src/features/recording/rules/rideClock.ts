const FIX_INTERVAL_MS = 1000;
const MAX_FIX_LEAD_MS = 5000;
const RESYNC_AFTER_MS = 3000;
const RESTORED_CLOCK_TOLERANCE_MS = 10_000;

/** Maps the device clock and fix timestamps to ride time, in which points never go back. */
export interface RideClock {
  deviceTimeMs: number;
  deviceOffsetMs: number;
  fixOffsetMs: number;
  /** The ride time of the latest fix; a fix that is not later is a repeat. */
  fixTimeMs: number;
  /** The first of the consecutive fixes whose timestamps were out of range. */
  firstRejection: { deviceTimeMs: number; fixTimeMs: number } | null;
}

export function createRideClock(nowMs: number): RideClock {
  return {
    deviceTimeMs: nowMs,
    deviceOffsetMs: 0,
    fixOffsetMs: 0,
    fixTimeMs: nowMs - 1,
    firstRejection: null,
  };
}

/** The ride time when the clock was last advanced. */
export function getRideTimeMs(clock: RideClock): number {
  return Math.max(clock.deviceTimeMs + clock.deviceOffsetMs, clock.fixTimeMs);
}

export function advanceClock(clock: RideClock, nowMs: number): RideClock {
  const elapsedMs = nowMs - clock.deviceTimeMs;
  let correctionMs = 0;
  if (elapsedMs < 0) {
    correctionMs = FIX_INTERVAL_MS - elapsedMs;
  } else if (isClockRestored(clock, elapsedMs)) {
    correctionMs = -clock.deviceOffsetMs;
  }
  return {
    ...clock,
    deviceTimeMs: nowMs,
    deviceOffsetMs: clock.deviceOffsetMs + correctionMs,
    fixOffsetMs: clock.fixOffsetMs + correctionMs,
  };
}

/** Whether the device clock jumped forward by as much as it had moved back. */
function isClockRestored({ deviceOffsetMs }: RideClock, elapsedMs: number): boolean {
  const excessMs = elapsedMs - deviceOffsetMs;
  return (
    deviceOffsetMs > RESTORED_CLOCK_TOLERANCE_MS &&
    excessMs >= 0 &&
    excessMs <= RESTORED_CLOCK_TOLERANCE_MS
  );
}

/** Takes a forward jump, which the latest fix has revealed, out of ride time. */
export function removeClockJump(clock: RideClock, jumpMs: number): RideClock {
  return {
    ...clock,
    deviceOffsetMs: clock.deviceOffsetMs - jumpMs,
    fixOffsetMs: clock.fixOffsetMs - jumpMs,
    fixTimeMs: clock.fixTimeMs - jumpMs,
  };
}

/** Makes fixes from before the current ride time out of range. */
export function excludeEarlierFixes(clock: RideClock): RideClock {
  const fixTimeMs = Math.max(clock.fixTimeMs, getRideTimeMs(clock) - 1);
  return { ...clock, fixTimeMs, firstRejection: null };
}

/** Converts `fixTimeMs` to ride time. `timeMs` is null for a stale, repeated or future fix. */
export function convertFixTime(
  clock: RideClock,
  fixTimeMs: number,
): { clock: RideClock; timeMs: number | null } {
  const nowMs = clock.deviceTimeMs + clock.deviceOffsetMs;
  const isInRange = (timeMs: number): boolean =>
    timeMs > clock.fixTimeMs && timeMs <= nowMs + MAX_FIX_LEAD_MS;
  const { firstRejection } = clock;
  // Redelivered fixes arrive in a burst. Rejected fixes that keep arriving in real time are
  // stamped by another clock, such as satellite time on a phone whose own clock is wrong.
  const hasOtherClock =
    firstRejection !== null &&
    clock.deviceTimeMs - firstRejection.deviceTimeMs >= RESYNC_AFTER_MS &&
    fixTimeMs - firstRejection.fixTimeMs >= RESYNC_AFTER_MS &&
    Math.abs(
      clock.deviceTimeMs - firstRejection.deviceTimeMs - (fixTimeMs - firstRejection.fixTimeMs),
    ) <= FIX_INTERVAL_MS;

  let timeMs = fixTimeMs + clock.fixOffsetMs;
  if (!isInRange(timeMs) && hasOtherClock) timeMs = nowMs;
  if (isInRange(timeMs)) {
    return {
      clock: { ...clock, fixOffsetMs: timeMs - fixTimeMs, fixTimeMs: timeMs, firstRejection: null },
      timeMs,
    };
  }
  const isRunOpen =
    firstRejection !== null && clock.deviceTimeMs - firstRejection.deviceTimeMs < RESYNC_AFTER_MS;
  const rejection = isRunOpen ? firstRejection : { deviceTimeMs: clock.deviceTimeMs, fixTimeMs };
  return { clock: { ...clock, firstRejection: rejection }, timeMs: null };
}
