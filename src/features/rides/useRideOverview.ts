import { useQuery, type UseQueryOptions } from "@tanstack/react-query";

import { listRidePoints } from "@/features/recording/localRides";
import type { Database } from "@/services/database";
import { useServices } from "@/services/ServicesContext";

import { buildOverview } from "./buildOverview";
import { rideKeys } from "./rideKeys";
import type { Ride, RideDetail, RideOverview } from "./types";

export function createLocalOverviewOptions(
  database: Database,
  ride: Ride,
): UseQueryOptions<RideOverview> {
  return {
    queryKey: rideKeys.getLocalOverview(ride.id),
    queryFn: async () => buildOverview(await listRidePoints(database, ride.id), ride.maxSpeedKmh),
    enabled: ride.isLocal,
    staleTime: Infinity,
    networkMode: "always",
    meta: { persistence: "never" },
  };
}

/** From the server's copy of the ride, or else from its local points. Undefined until one is known. */
export function useRideOverview(ride: RideDetail): RideOverview | undefined {
  const { database } = useServices();
  const { data: localOverview } = useQuery(createLocalOverviewOptions(database, ride));

  if (ride.isLocal) return localOverview;
  const { route, speedProfileKmh = [], pauseCount = 0 } = ride;
  return route && { route, speedProfileKmh, pauseCount };
}
