export type RideState = "recording" | "paused" | "finished";

/** A fix that the filter accepted. `seq` is dense from 0; `timeMs` and `segment` never decrease. */
export interface RidePoint {
  seq: number;
  lat: number;
  lng: number;
  accuracyM: number | null;
  timeMs: number;
  segment: number;
  speedMps: number | null;
  altitudeM: number | null;
}

export interface RideFigures {
  distanceM: number;
  movingSeconds: number;
  maxSpeedKmh: number;
}
