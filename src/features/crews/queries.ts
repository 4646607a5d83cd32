import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccountId, useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";
import { CURSOR_OPTIONS } from "@/api/queryOptions";
import type { Region } from "@/hooks/useRegionOptions";
import { buildSearchText } from "@/utils/buildSearchText";

import { crewKeys } from "./crewKeys";
import type { Crew, CrewStyle, Member, MyCrew } from "./types";

export interface CrewFilters {
  q: string;
  region: Region | null;
  style: CrewStyle | null;
}

export function hasActiveFilter({ q, region, style }: CrewFilters): boolean {
  return Boolean(q || region || style);
}

export function useMyCrewsQuery(): UseQueryResult<MyCrew[]> {
  const api = useApi();
  return useQuery({
    queryKey: crewKeys.mine,
    queryFn: async ({ signal }) => (await readData(api.GET("/me/crews", { signal }))).items,
    enabled: useAccountId() !== null,
    // The meeting point is needed on the road, where there may be no signal.
    meta: { persistence: "always" },
  });
}

export function useCrewSearchQuery(
  filters: CrewFilters,
): UseInfiniteQueryResult<InfiniteData<Schemas["Page_CrewResponse_"]>> {
  const api = useApi();
  const q = buildSearchText(filters.q, LIMITS.MAX_CREW_SEARCH_LENGTH);
  return useInfiniteQuery({
    queryKey: [...crewKeys.searches, filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/crews", { params: { query: { ...filters, q, cursor } }, signal })),
    ...CURSOR_OPTIONS,
    meta: { persistence: hasActiveFilter(filters) ? "never" : "recent" },
  });
}

export function useCrewQuery(id: string): UseQueryResult<Crew> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<Crew>({
    queryKey: crewKeys.detail(id),
    queryFn: ({ signal }) => readData(api.GET("/crews/{id}", { params: { path: { id } }, signal })),
    initialData: () =>
      queryClient.getQueryData<MyCrew[]>(crewKeys.mine)?.find((crew) => crew.id === id),
    staleTime: 0,
  });
}

export function useMembersQuery(id: string): UseQueryResult<Member[]> {
  const api = useApi();
  return useQuery({
    queryKey: crewKeys.members(id),
    queryFn: async ({ signal }) =>
      (await readData(api.GET("/crews/{id}/members", { params: { path: { id } }, signal }))).items,
    staleTime: 0,
  });
}

export function useRemovalsQuery(
  id: string,
): UseInfiniteQueryResult<InfiniteData<Schemas["Page_RemovalResponse_"]>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: crewKeys.removals(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET("/crews/{id}/removals", { params: { path: { id }, query: { cursor } }, signal }),
      ),
    ...CURSOR_OPTIONS,
  });
}
