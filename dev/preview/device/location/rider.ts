import type { LocationFix } from "@/services/location";

const METERS_PER_DEGREE = 111_195;
const ACCELERATION_MPS2 = 2.5;
const CORNERING_MPS2 = 2.5;
const CRUISING_SPEEDS_MPS = { ride: 24, walk: 1.4, parked: 0 };

export type Movement = keyof typeof CRUISING_SPEEDS_MPS;

/** Where the simulated rider really is on an endless mountain road. */
export interface RiderState {
  lat: number;
  lng: number;
  odometerM: number;
  speedMps: number;
}

/** Yangpyeong, a common meeting point east of Seoul. */
export const INITIAL_RIDER: RiderState = { lat: 37.5452, lng: 127.3254, odometerM: 0, speedMps: 0 };

/** Radians from north: long sweepers, with tight bends in every other stretch. */
function getHeading(odometerM: number): number {
  const twistiness = (1 - Math.cos(odometerM / 700)) / 2;
  return (
    0.6 +
    0.7 * Math.sin(odometerM / 1300) +
    0.5 * Math.sin(odometerM / 210 + 4) +
    0.2 * Math.sin(odometerM / 83) +
    1.1 * twistiness * Math.sin(odometerM / 57 + Math.sin(odometerM / 170))
  );
}

export function moveRider(rider: RiderState, distanceM: number): RiderState {
  let { lat, lng } = rider;
  for (let movedM = 0; movedM < distanceM; movedM += 1) {
    const heading = getHeading(rider.odometerM + movedM);
    const stepDegrees = Math.min(1, distanceM - movedM) / METERS_PER_DEGREE;
    lat += stepDegrees * Math.cos(heading);
    lng += (stepDegrees * Math.sin(heading)) / Math.cos((lat * Math.PI) / 180);
  }
  return { ...rider, lat, lng, odometerM: rider.odometerM + distanceM };
}

/** Advances one second, slowing for bends and for a stop after `remainingM`. */
export function advanceRider(
  rider: RiderState,
  movement: Movement,
  remainingM: number,
): RiderState {
  const curvature = Math.abs(getHeading(rider.odometerM + 40) - getHeading(rider.odometerM)) / 40;
  const targetMps = Math.min(CRUISING_SPEEDS_MPS[movement], Math.sqrt(CORNERING_MPS2 / curvature));
  const changeMps = Math.max(
    -ACCELERATION_MPS2,
    Math.min(ACCELERATION_MPS2, targetMps - rider.speedMps),
  );
  const speedMps = Math.min(
    rider.speedMps + changeMps,
    Math.sqrt(2 * ACCELERATION_MPS2 * remainingM),
    remainingM,
  );
  return { ...moveRider(rider, speedMps), speedMps };
}

/** A fix with a slowly wandering error, as a receiver gives. */
export function measureFix(rider: RiderState, timeMs: number, accuracyM: number): LocationFix {
  const errorDegrees = accuracyM / 4 / METERS_PER_DEGREE;
  return {
    timeMs,
    lat: rider.lat + errorDegrees * Math.sin(timeMs / 11_000),
    lng: rider.lng + errorDegrees * Math.cos(timeMs / 17_000),
    accuracyM,
    speedMps: rider.speedMps,
    altitudeM: 180 + 120 * Math.sin(rider.odometerM / 2500),
  };
}
