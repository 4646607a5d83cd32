import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { CURSOR_OPTIONS } from "@/api/queryOptions";
import { useLocalizeVehicleName } from "@/features/garage/useLocalizeVehicleName";
import { useUploadItems } from "@/features/uploads/UploadQueueContext";

import { mergeRides } from "./mergeRides";
import type { RidePages } from "./rideCache";
import { rideKeys } from "./rideKeys";
import type { Ride } from "./types";

const RECENT_RIDE_COUNT = 3;

interface RideList {
  /** Local rides are here also while `query` has no data. */
  rides: Ride[];
  query: UseInfiniteQueryResult<RidePages>;
  refresh(): Promise<unknown>;
}

function useRideListQuery(vehicleId?: string): UseInfiniteQueryResult<RidePages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: rideKeys.getList(vehicleId),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/rides", { params: { query: { vehicleId, cursor } }, signal })),
    ...CURSOR_OPTIONS,
    enabled: useAccountId() !== null,
    meta: { persistence: vehicleId ? "recent" : "always" },
  });
}

/** The rider's finished rides, or one vehicle's, newest first. */
export function useRides(vehicleId?: string): RideList {
  // The unfiltered list serves a filter offline, and holds rides with a queued change of vehicle.
  const unfilteredQuery = useRideListQuery();
  const query = useRideListQuery(vehicleId);
  const items = useUploadItems();
  const localizeVehicleName = useLocalizeVehicleName();

  const rides = useMemo(() => {
    const pages = [...(unfilteredQuery.data?.pages ?? []), ...(query.data?.pages ?? [])];
    return mergeRides(
      pages.flatMap((page) => page.items),
      items,
      vehicleId,
    ).map(localizeVehicleName);
  }, [unfilteredQuery.data, query.data, items, vehicleId, localizeVehicleName]);

  const refresh = (): Promise<unknown> =>
    Promise.all([query.refetch(), vehicleId && unfilteredQuery.refetch()]);
  return { rides, query, refresh };
}

export function useRecentRides(vehicleId?: string): RideList {
  const list = useRides(vehicleId);
  return { ...list, rides: list.rides.slice(0, RECENT_RIDE_COUNT) };
}
