import type { Coordinate } from "@/utils/route";

import type { ActiveRide } from "./activeRide";
import type { LocalRide } from "./localRides";
import { getCurrentSpeedMps } from "./rules/driftFilter";
import { getAccuracyM, KMH_PER_MPS } from "./rules/geometry";
import { getRideTimeMs } from "./rules/rideClock";

const SIGNAL_TIMEOUT_MS = 8000;
const GOOD_ACCURACY_M = 12;

type GpsQuality = "good" | "weak" | "searching";

export interface RecorderState {
  /** A new object on every fix: select single fields, so that a fix renders only what shows it. */
  ride: LocalRide | null;
  /** Null while paused or without a signal. */
  speedKmh: number | null;
  gpsQuality: GpsQuality;
  /** Ahead of the route while the rider is within one step of its end. */
  position: Coordinate | null;
  segments: Coordinate[][];
  gapMs: number | null;
  hasWriteError: boolean;
}

export const IDLE_STATE: RecorderState = {
  ride: null,
  speedKmh: null,
  gpsQuality: "searching",
  position: null,
  segments: [],
  gapMs: null,
  hasWriteError: false,
};

export function createRecorderState(
  { ride, session, route }: ActiveRide,
  hasWriteError: boolean,
): RecorderState {
  const fix = session.drift.window.at(-1);
  const hasSignal =
    fix !== undefined && getRideTimeMs(session.clock) - fix.timeMs <= SIGNAL_TIMEOUT_MS;
  const signalQuality = fix && getAccuracyM(fix) <= GOOD_ACCURACY_M ? "good" : "weak";
  return {
    ride,
    speedKmh: hasSignal ? getCurrentSpeedMps(session.drift) * KMH_PER_MPS : null,
    gpsQuality: hasSignal ? signalQuality : "searching",
    position: fix ? { latitude: fix.lat, longitude: fix.lng } : null,
    segments: route.segments,
    gapMs: session.gapMs,
    hasWriteError,
  };
}
