import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type ApiClient, type Schemas } from "@/api/client";

import { useRideCache } from "../RideCacheContext";
import { rideKeys } from "../rideKeys";
import type { ServerRideDetail } from "../types";
import { appendPoints, createIndexedTrack, type IndexedTrack } from "./indexedTrack";

/** Indexes each page as it arrives, so that a long ride never blocks the screen for long. */
async function fetchTrack(api: ApiClient, id: string, signal: AbortSignal): Promise<IndexedTrack> {
  const track = createIndexedTrack();
  let fromSeq: number | null = 0;
  while (fromSeq !== null) {
    const { items, nextSeq }: Schemas["PointListResponse"] = await readData(
      api.GET("/rides/{id}/points", { params: { path: { id }, query: { fromSeq } }, signal }),
    );
    appendPoints(
      track,
      items.map(({ t, ...point }) => ({ ...point, timeMs: Date.parse(t) })),
    );
    fromSeq = nextSeq;
  }
  return track;
}

/** All points of a completely uploaded ride, which never change. */
export function useTrackQuery(rideId: string): UseQueryResult<IndexedTrack> {
  const api = useApi();
  return useQuery({
    queryKey: rideKeys.getTrack(rideId),
    queryFn: ({ signal }) => fetchTrack(api, rideId, signal),
    staleTime: "static",
    gcTime: 0,
    structuralSharing: false,
    meta: { persistence: "never" },
  });
}

/** Null removes the crop. */
export function useCropMutation(
  rideId: string,
): UseMutationResult<ServerRideDetail, Error, Schemas["CropRideRequest"] | null> {
  const api = useApi();
  const cache = useRideCache();
  const params = { path: { id: rideId } };
  return useMutation({
    mutationFn: (body) =>
      readData(
        body
          ? api.PUT("/rides/{id}/crop", { params, body })
          : api.DELETE("/rides/{id}/crop", { params }),
      ),
    onSuccess: (ride) => cache.storeRide(ride),
  });
}
