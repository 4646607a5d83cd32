import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { isDeletionPending } from "@/features/rides/mergeRides";
import type { RideOverview } from "@/features/rides/types";
import { createLocalOverviewOptions } from "@/features/rides/useRideOverview";
import { useRides } from "@/features/rides/useRides";
import { useUploadItems } from "@/features/uploads/UploadQueueContext";
import { useServices } from "@/services/ServicesContext";
import { decodeRoute, type Route } from "@/utils/route";

import { useRoutesQuery } from "./queries";
import { isInScope, type Scope } from "./snapshot";

interface PeriodRoutes {
  route: Route;
  /** The number of rides in `route`. */
  rideCount: number;
  query: UseQueryResult<unknown>;
}

function combineRoutes(results: { data?: RideOverview }[]): string[] {
  return results.flatMap(({ data }) => data?.route ?? []);
}

/** The server's routes, corrected by the rides that the phone has cached or queued. */
export function usePeriodRoutes(scope: Scope): PeriodRoutes {
  const { database } = useServices();
  const query = useRoutesQuery(scope);
  const items = useUploadItems();
  const { rides } = useRides();
  const localPolylines = useQueries({
    queries: rides
      .filter((ride) => ride.isLocal && isInScope(ride, scope))
      .map((ride) => createLocalOverviewOptions(database, ride)),
    combine: combineRoutes,
  });

  const routes = useMemo(() => {
    const routesById = new Map(
      query.data
        ?.filter(({ id }) => !isDeletionPending(id, items))
        .map(({ id, thumbnailRoute }) => [id, thumbnailRoute]),
    );
    for (const ride of rides) {
      if (isInScope(ride, scope)) routesById.set(ride.id, ride.thumbnailRoute);
      else routesById.delete(ride.id);
    }
    const polylines = [...[...routesById.values()].flat(), ...localPolylines];
    return { route: decodeRoute(polylines), rideCount: routesById.size };
  }, [query.data, items, rides, scope, localPolylines]);
  return { ...routes, query };
}
