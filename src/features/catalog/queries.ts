import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import type { components, operations } from "@/api/generated/schema";
import { CURSOR_OPTIONS } from "@/api/queryOptions";

export type CatalogModel = components["schemas"]["ModelResponse"];
type Brand = components["schemas"]["BrandResponse"];
export type ModelSort = components["schemas"]["ModelSort"];
type ModelSearchPage = components["schemas"]["ModelSearchResponse"];
export type ModelSearch = NonNullable<operations["search_models"]["parameters"]["query"]>;

export const modelKeys = {
  brands: ["catalog", "brands"],
  getSearch: (search: ModelSearch) => ["catalog", "search", search],
  getCount: (search: ModelSearch) => ["catalog", "count", search],
  getDetail: (modelId: string) => ["catalog", "detail", modelId],
  getLookup: (modelIds: readonly string[]) => ["catalog", "lookup", modelIds],
};

/** Keeps the previous results as placeholder data while the next search loads. */
export function useModelSearchQuery(
  search: ModelSearch,
): UseInfiniteQueryResult<InfiniteData<ModelSearchPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: modelKeys.getSearch(search),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/models", { params: { query: { ...search, cursor } }, signal })),
    ...CURSOR_OPTIONS,
    placeholderData: keepPreviousData,
    meta: { persistence: search.q ? "never" : "recent" },
  });
}

/** Disabled while `search` is null. */
export function useModelCountQuery(search: ModelSearch | null): UseQueryResult<number> {
  const api = useApi();
  const query = { ...search, limit: 1 };
  return useQuery({
    queryKey: modelKeys.getCount(query),
    queryFn: async ({ signal }) =>
      (await readData(api.GET("/models", { params: { query }, signal }))).totalCount,
    enabled: search !== null,
    meta: { persistence: "never" },
  });
}

export function useModelQuery(modelId: string): UseQueryResult<CatalogModel> {
  const api = useApi();
  return useQuery({
    queryKey: modelKeys.getDetail(modelId),
    queryFn: ({ signal }) =>
      readData(api.GET("/models/{id}", { params: { path: { id: modelId } }, signal })),
  });
}

/** Returns the models in the order of `modelIds`, without unknown ones. */
export function useModelsQuery(modelIds: readonly string[]): UseQueryResult<CatalogModel[]> {
  const api = useApi();
  const query = { id: [...modelIds] };
  return useQuery({
    queryKey: modelKeys.getLookup(modelIds),
    queryFn: async ({ signal }) =>
      (await readData(api.GET("/models/lookup", { params: { query }, signal }))).items,
    enabled: modelIds.length > 0,
  });
}

export function useBrandsQuery(): UseQueryResult<Brand[]> {
  const api = useApi();
  return useQuery({
    queryKey: modelKeys.brands,
    queryFn: async ({ signal }) => (await readData(api.GET("/brands", { signal }))).items,
  });
}
