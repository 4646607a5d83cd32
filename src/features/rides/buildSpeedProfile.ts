import { scaleLinear } from "d3-scale";

import {
  calculateDistanceM,
  calculateElapsedSeconds,
  KMH_PER_MPS,
} from "@/features/recording/rules/geometry";
import type { RidePoint } from "@/features/recording/rules/types";

/** A device speed describes an instant, so it says nothing about a longer step, such as a tunnel. */
const MAX_DEVICE_SPEED_STEP_SECONDS = 5;

/** Mean speeds in km/h over equal intervals without the pauses, as the server stores them. */
export function buildSpeedProfile(
  points: readonly RidePoint[],
  maxSampleCount: number,
  maxSpeedKmh: number,
): number[] {
  const elapsedSeconds = [0];
  const distancesM = [0];
  let totalSeconds = 0;
  let totalDistanceM = 0;
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous?.segment !== point.segment || point.timeMs <= previous.timeMs) return;
    const stepSeconds = calculateElapsedSeconds(previous, point);
    const deviceSpeedMps = stepSeconds <= MAX_DEVICE_SPEED_STEP_SECONDS ? (point.speedMps ?? 0) : 0;
    totalSeconds += stepSeconds;
    totalDistanceM +=
      deviceSpeedMps > 0 ? deviceSpeedMps * stepSeconds : calculateDistanceM(previous, point);
    elapsedSeconds.push(totalSeconds);
    distancesM.push(totalDistanceM);
  });

  const interpolateDistanceM = scaleLinear(elapsedSeconds, distancesM);
  const sampleCount = Math.min(maxSampleCount, elapsedSeconds.length - 1);
  const intervalSeconds = totalSeconds / sampleCount;
  return Array.from({ length: sampleCount }, (_, index) => {
    const distanceM =
      interpolateDistanceM((index + 1) * intervalSeconds) -
      interpolateDistanceM(index * intervalSeconds);
    return Math.round(Math.min((distanceM / intervalSeconds) * KMH_PER_MPS, maxSpeedKmh));
  });
}
