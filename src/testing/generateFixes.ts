import type { LocationFix } from "@/services/location";

export const START_TIME_MS = 1_799_539_200_000;

const METERS_PER_DEGREE = 111_195;
const ORIGIN = { lat: 37.5665, lng: 126.978 };

export interface FixOptions {
  seed?: number;
  durationSeconds: number;
  /** The true speed, constant or at each second. */
  speedMps: number | ((second: number) => number);
  /** The standard deviation of a position error that changes slowly, as a receiver's does. */
  driftM?: number;
  /** The standard deviation of a position error that is independent between fixes. */
  jitterM?: number;
  deviceSpeed?: "measured" | "zero" | "missing";
}

/** The Park-Miller generator: values in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function moveFix<Fix extends LocationFix>(fix: Fix, northM: number, eastM: number): Fix {
  return {
    ...fix,
    lat: fix.lat + northM / METERS_PER_DEGREE,
    lng: fix.lng + eastM / (METERS_PER_DEGREE * Math.cos((fix.lat * Math.PI) / 180)),
  };
}

/** One fix per second along a winding road, and the true distance. */
export function generateFixes({
  seed = 1,
  durationSeconds,
  speedMps,
  driftM = 0,
  jitterM = 0,
  deviceSpeed = "measured",
}: FixOptions): { fixes: LocationFix[]; distanceM: number } {
  const random = createRandom(seed);
  const sampleNormal = (): number =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const updateDrift = (errorM: number): number => 0.98 * errorM + 0.2 * driftM * sampleNormal();
  const phase = (seed % 1000) / 10;

  const fixes: LocationFix[] = [];
  let truth: LocationFix = { ...ORIGIN, timeMs: 0, accuracyM: 0, speedMps: 0, altitudeM: 40 };
  let [distanceM, northErrorM, eastErrorM] = [0, 0, 0];
  for (let second = 0; second <= durationSeconds; second += 1) {
    const trueSpeedMps = typeof speedMps === "number" ? speedMps : speedMps(second);
    if (second > 0) {
      const heading = phase + Math.sin(distanceM / 130 + phase) + 0.6 * Math.sin(distanceM / 900);
      truth = moveFix(truth, trueSpeedMps * Math.cos(heading), trueSpeedMps * Math.sin(heading));
      distanceM += trueSpeedMps;
    }
    northErrorM = updateDrift(northErrorM);
    eastErrorM = updateDrift(eastErrorM);
    const measuredMps = Math.abs(trueSpeedMps + 0.15 * sampleNormal());
    fixes.push({
      ...moveFix(
        truth,
        northErrorM + jitterM * sampleNormal(),
        eastErrorM + jitterM * sampleNormal(),
      ),
      timeMs: START_TIME_MS + second * 1000,
      accuracyM: Math.max(4, 1.5 * Math.hypot(driftM, jitterM)) + 4 * random(),
      speedMps: { measured: measuredMps, zero: 0, missing: null }[deviceSpeed],
    });
  }
  return { fixes, distanceM };
}
