import { useMutation, useQueryClient, type QueryClient } from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import type { Mutation } from "@/api/queryOptions";

import { crewKeys } from "./crewKeys";
import type { Crew, CrewFields, MyCrew } from "./types";

function invalidateCrews(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: crewKeys.joined });
  void queryClient.invalidateQueries({ queryKey: crewKeys.searches });
}

/** Refetches after a refusal too, since it usually means that the cached crew is out of date. */
function useCrewMutation<Result extends Crew | undefined, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Result, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (crew) => crew && queryClient.setQueryData<Crew>(crewKeys.detail(crew.id), crew),
    onSettled: () => invalidateCrews(queryClient),
  });
}

export function useCreateCrewMutation(id: string): Mutation<Crew, CrewFields> {
  const api = useApi();
  return useCrewMutation((fields) => readData(api.POST("/crews", { body: { ...fields, id } })));
}

export function useUpdateCrewMutation(id: string): Mutation<Crew, CrewFields> {
  const api = useApi();
  return useCrewMutation((body) =>
    readData(api.PUT("/crews/{id}", { params: { path: { id } }, body })),
  );
}

export function useJoinCrewMutation(id: string): Mutation<Crew> {
  const api = useApi();
  return useCrewMutation(() =>
    readData(api.PUT("/crews/{id}/membership", { params: { path: { id } } })),
  );
}

export function useExitCrewMutation(id: string): Mutation<undefined, "leave" | "delete"> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCrewMutation(async (action) => {
    const path = action === "leave" ? "/crews/{id}/membership" : "/crews/{id}";
    await readData(api.DELETE(path, { params: { path: { id } } }));
    queryClient.setQueryData<MyCrew[]>(crewKeys.mine, (crews) =>
      crews?.filter((crew) => crew.id !== id),
    );
    return undefined;
  });
}

export function useTransferLeadershipMutation(id: string): Mutation<Crew, string> {
  const api = useApi();
  return useCrewMutation((userId) =>
    readData(api.PUT("/crews/{id}/leader", { params: { path: { id } }, body: { userId } })),
  );
}

export function useRemoveMemberMutation(id: string): Mutation<undefined, string> {
  const api = useApi();
  return useCrewMutation((userId) =>
    readData(api.PUT("/crews/{id}/removals/{userId}", { params: { path: { id, userId } } })),
  );
}

export function useAllowRejoiningMutation(id: string): Mutation<undefined, string> {
  const api = useApi();
  return useCrewMutation((userId) =>
    readData(api.DELETE("/crews/{id}/removals/{userId}", { params: { path: { id, userId } } })),
  );
}
