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
  storeRide(ride: ServerRideDetail, signal?: AbortSignal): Promise<void>;
  removeRide(rideId: string, signal: AbortSignal): Promise<void>;
}

export interface RideChange {
  rideId: string;
  /** The server's version before the change, if the phone has one. */
  previous?: ServerRide;
  /** Undefined for a deleted ride. */
  next?: ServerRide;
}

/** Queries that are calculated from many rides, and that must follow a change without a request. */
export interface DerivedCache {
  queryKey: QueryKey;
  applyChange(change: RideChange): void;
}

interface Dependencies {
  queryClient: QueryClient;
  saveQueryCache(): Promise<void>;
  /** Other features' queries that a ride's distance or vehicle affects. */
  dependentKeys: readonly QueryKey[];
  derivedCache: DerivedCache;
}

const EMPTY_PAGES: RidePages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function convertToSummary(detail: ServerRideDetail): ServerRide {
  const { crop, story, route, speedProfileKmh, pauseCount, ...summary } = detail;
  return summary;
}

export function findListedRide(queryClient: QueryClient, rideId: string): ServerRide | undefined {
  return queryClient
    .getQueriesData<RidePages>({ queryKey: rideKeys.lists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === rideId);
}

export function findCachedRide(queryClient: QueryClient, rideId: string): ServerRide | undefined {
  const detail = queryClient.getQueryData<ServerRideDetail | null>(rideKeys.getDetail(rideId));
  return detail ? convertToSummary(detail) : findListedRide(queryClient, rideId);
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
  derivedCache,
}: Dependencies): RideCache {
  async function writeRide(
    rideId: string,
    ride: ServerRideDetail | null,
    signal?: AbortSignal,
  ): Promise<void> {
    const detailKey = rideKeys.getDetail(rideId);
    // A response that is already on its way would restore the previous value.
    await Promise.all(
      [rideKeys.lists, detailKey, derivedCache.queryKey].map((queryKey) =>
        queryClient.cancelQueries({ queryKey }),
      ),
    );
    if (signal?.aborted) throw new Error("The upload was cancelled before its result was cached");

    const next = ride ? convertToSummary(ride) : undefined;
    derivedCache.applyChange({ rideId, previous: findCachedRide(queryClient, rideId), next });
    queryClient.setQueryData<ServerRideDetail | null>(detailKey, ride);
    if (ride)
      queryClient.setQueryData<RidePages>(rideKeys.getList(), (data) => data ?? EMPTY_PAGES);
    queryClient.setQueriesData<RidePages>(
      { queryKey: rideKeys.lists },
      (data) => data && replaceRide(data, rideId, next ? [next] : []),
    );
    const staleKeys = [rideKeys.lists, rideKeys.remoteActive, derivedCache.queryKey];
    for (const queryKey of [...staleKeys, ...dependentKeys]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    await saveQueryCache();
  }

  return {
    storeRide: (ride, signal) => writeRide(ride.id, ride, signal),
    removeRide: (rideId, signal) => writeRide(rideId, null, signal),
  };
}
