import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import { rideKeys } from "./rideKeys";
import type { ServerRide, ServerRideDetail } from "./types";

export type RidePages = InfiniteData<{ items: ServerRide[]; nextCursor: string | null }>;

/**
 * Puts the result of an upload into the query cache and saves the cache, before the item leaves the
 * queue. A ride is thus always in one of the two, also after a kill. An aborted `signal` rejects,
 * because the cache may belong to another account by then.
 */
export interface RideCache {
  storeRide(ride: ServerRideDetail, signal: AbortSignal): Promise<void>;
  removeRide(rideId: string, signal: AbortSignal): Promise<void>;
}

interface Dependencies {
  queryClient: QueryClient;
  saveQueryCache(): Promise<void>;
  /** Other features' queries that a ride's distance or vehicle affects. */
  dependentKeys: readonly QueryKey[];
}

const EMPTY_PAGES: RidePages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function convertToSummary(detail: ServerRideDetail): ServerRide {
  const { story, route, speedProfileKmh, pauseCount, ...summary } = detail;
  return summary;
}

/** The position and the list do not matter, because mergeRides filters and sorts. */
function replaceRide(data: RidePages, rideId: string, replacements: ServerRide[]): RidePages {
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: [...(index === 0 ? replacements : []), ...page.items.filter(({ id }) => id !== rideId)],
  }));
  return { ...data, pages };
}

export function createRideCache({
  queryClient,
  saveQueryCache,
  dependentKeys,
}: Dependencies): RideCache {
  async function writeRide(
    rideId: string,
    ride: ServerRideDetail | null,
    signal: AbortSignal,
  ): Promise<void> {
    const detailKey = rideKeys.getDetail(rideId);
    // A response that is already on its way would restore the previous value.
    await Promise.all(
      [rideKeys.lists, detailKey].map((queryKey) => queryClient.cancelQueries({ queryKey })),
    );
    if (signal.aborted) throw new Error("The upload was cancelled before its result was cached");

    queryClient.setQueryData<ServerRideDetail | null>(detailKey, ride);
    if (ride)
      queryClient.setQueryData<RidePages>(rideKeys.getList(), (data) => data ?? EMPTY_PAGES);
    queryClient.setQueriesData<RidePages>(
      { queryKey: rideKeys.lists },
      (data) => data && replaceRide(data, rideId, ride ? [convertToSummary(ride)] : []),
    );
    for (const queryKey of [rideKeys.lists, rideKeys.remoteActive, ...dependentKeys]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    await saveQueryCache();
  }

  return {
    storeRide: (ride, signal) => writeRide(ride.id, ride, signal),
    removeRide: (rideId, signal) => writeRide(rideId, null, signal),
  };
}
