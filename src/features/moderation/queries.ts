import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { CURSOR_OPTIONS } from "@/api/queryOptions";

/** A rider's public identity. Content has null instead once the account is deleted. */
export type Author = Schemas["AuthorResponse"];
export type ReportReason = Schemas["ReportReason"];
export type Report = Schemas["CreateReportRequest"];

type BlockPages = InfiniteData<Schemas["Page_BlockResponse_"]>;

export function useBlocksQuery(): UseInfiniteQueryResult<BlockPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["blocks"],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/blocks", { params: { query: { cursor } }, signal })),
    ...CURSOR_OPTIONS,
  });
}

/** A block or a fifth report can change any feature's lists, so all of them are refetched. */
function useModerationMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => void queryClient.invalidateQueries() });
}

export function useReportMutation(): UseMutationResult<unknown, Error, Report> {
  const api = useApi();
  return useModerationMutation((body) => readData(api.POST("/reports", { body })));
}

export function useBlockMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useModerationMutation((id) =>
    readData(api.PUT("/blocks/{id}", { params: { path: { id } } })),
  );
}

export function useUnblockMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useModerationMutation((id) =>
    readData(api.DELETE("/blocks/{id}", { params: { path: { id } } })),
  );
}
