import { LIMITS } from "@/api/generated/limits";
import { EMPTY_ROUTE, extendRoute } from "@/features/recording/liveRoute";
import type { RidePoint } from "@/features/recording/rules/types";
import { encodeRoute } from "@/utils/route";

import { buildSpeedProfile } from "./buildSpeedProfile";
import type { RideOverview } from "./types";

/** Simplifying all the points of a 10-hour ride would block the screen for seconds. */
const MAX_SIMPLIFIED_POINT_COUNT = 4000;

/** Every nth point, and both ends of each segment. */
export function samplePoints(points: readonly RidePoint[], sampleCount: number): RidePoint[] {
  const stride = Math.ceil(points.length / sampleCount);
  return points.filter(
    ({ segment }, index) =>
      index % stride === 0 ||
      points[index - 1]?.segment !== segment ||
      points[index + 1]?.segment !== segment,
  );
}

/** What the server derives from a ride's points, for a ride that it does not have yet. */
export function buildOverview(points: readonly RidePoint[], maxSpeedKmh: number): RideOverview {
  const { segments } = extendRoute(EMPTY_ROUTE, samplePoints(points, MAX_SIMPLIFIED_POINT_COUNT));
  return {
    route: encodeRoute(segments),
    speedProfileKmh: buildSpeedProfile(points, LIMITS.MAX_SPEED_PROFILE_SAMPLES, maxSpeedKmh),
    pauseCount: Math.max(new Set(points.map(({ segment }) => segment)).size - 1, 0),
  };
}
