import { useQuery } from "@tanstack/react-query";

import { listRidePoints } from "@/features/recording/localRides";
import { useServices } from "@/services/ServicesContext";

import { buildOverview } from "./buildOverview";
import { rideKeys } from "./rideKeys";
import type { RideDetail, RideOverview } from "./types";

/** From the server's copy of the ride, or else from its local points. Undefined until one is known. */
export function useRideOverview(ride: RideDetail): RideOverview | undefined {
  const { database } = useServices();
  const { data: localOverview } = useQuery({
    queryKey: rideKeys.getLocalOverview(ride.id),
    queryFn: async () => buildOverview(await listRidePoints(database, ride.id), ride.maxSpeedKmh),
    enabled: ride.isLocal,
    staleTime: Infinity,
    networkMode: "always",
    meta: { persistence: "never" },
  });

  if (ride.isLocal) return localOverview;
  const { route, speedProfileKmh = [], pauseCount = 0 } = ride;
  return route && { route, speedProfileKmh, pauseCount };
}
