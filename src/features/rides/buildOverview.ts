import { LIMITS } from "@/api/generated/limits";
import { EMPTY_ROUTE, extendRoute } from "@/features/recording/liveRoute";
import type { RidePoint } from "@/features/recording/rules/types";
import { encodeRoute } from "@/utils/route";

import { buildSpeedProfile } from "./buildSpeedProfile";
import type { RideOverview } from "./types";

/** What the server derives from a ride's points, for a ride that it does not have yet. */
export function buildOverview(points: readonly RidePoint[], maxSpeedKmh: number): RideOverview {
  const { segments } = extendRoute(EMPTY_ROUTE, points);
  return {
    route: encodeRoute(segments),
    speedProfileKmh: buildSpeedProfile(points, LIMITS.MAX_SPEED_PROFILE_SAMPLES, maxSpeedKmh),
    pauseCount: Math.max(new Set(points.map(({ segment }) => segment)).size - 1, 0),
  };
}
