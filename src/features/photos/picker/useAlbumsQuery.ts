import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { CURSOR_OPTIONS } from "@/api/queryOptions";

import { photoKeys } from "../photoKeys";

export type Album = Schemas["AlbumResponse"];

export function useAlbumsQuery(): UseInfiniteQueryResult<
  InfiniteData<Schemas["Page_AlbumResponse_"]>
> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: photoKeys.albums,
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/albums", { params: { query: { cursor } }, signal })),
    ...CURSOR_OPTIONS,
    // The garage changes albums without invalidating this query.
    staleTime: 0,
  });
}
