import type { RideTotals } from "@/features/garage/detail/MileageCard";

import { ALL_TIME } from "./periods";
import { useStatistics } from "./useStatistics";

/** Includes the rides that have not uploaded. Undefined without the server's statistics. */
export function useVehicleTotals(vehicleId: string): RideTotals | undefined {
  const { statistics } = useStatistics({ period: ALL_TIME, vehicleId });
  if (!statistics || statistics.isPartial) return undefined;
  return {
    rideCount: statistics.rideCount,
    recordedDistanceM: statistics.distanceM,
    longestRideM: statistics.longestRide?.distanceM ?? 0,
  };
}
