import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { CURSOR_OPTIONS } from "@/api/queryOptions";

import { crewKeys } from "../crewKeys";
import type { AttendanceStatus, ScheduleDetail, ScheduleFields } from "../types";

export type SchedulePeriod = "upcoming" | "past";
type ScheduleMutation<Variables = void> = UseMutationResult<ScheduleDetail, Error, Variables>;

export function useSchedulesQuery(
  id: string,
  period: SchedulePeriod,
): UseInfiniteQueryResult<InfiniteData<Schemas["Page_ScheduleResponse_"]>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: crewKeys.schedules(id, period),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET("/crews/{id}/schedules", {
          params: { path: { id }, query: { period, cursor } },
          signal,
        }),
      ),
    ...CURSOR_OPTIONS,
  });
}

export function useScheduleQuery(id: string): UseQueryResult<ScheduleDetail> {
  const api = useApi();
  return useQuery({
    queryKey: crewKeys.schedule(id),
    queryFn: ({ signal }) =>
      readData(api.GET("/schedules/{id}", { params: { path: { id } }, signal })),
    staleTime: 0,
  });
}

function useScheduleMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<ScheduleDetail>,
): ScheduleMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (schedule) => queryClient.setQueryData(crewKeys.schedule(schedule.id), schedule),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: crewKeys.joined }),
    // Quick successive answers must reach the server in order.
    scope: { id: "schedules" },
  });
}

export function useCreateScheduleMutation(
  crewId: string,
  id: string,
): ScheduleMutation<ScheduleFields> {
  const api = useApi();
  return useScheduleMutation((fields) =>
    readData(
      api.POST("/crews/{id}/schedules", {
        params: { path: { id: crewId } },
        body: { ...fields, id },
      }),
    ),
  );
}

export function useUpdateScheduleMutation(id: string): ScheduleMutation<ScheduleFields> {
  const api = useApi();
  return useScheduleMutation((body) =>
    readData(api.PUT("/schedules/{id}", { params: { path: { id } }, body })),
  );
}

export function useCancelScheduleMutation(id: string): ScheduleMutation {
  const api = useApi();
  return useScheduleMutation(() =>
    readData(api.POST("/schedules/{id}/cancel", { params: { path: { id } } })),
  );
}

export function useAttendanceMutation(id: string): ScheduleMutation<AttendanceStatus> {
  const api = useApi();
  return useScheduleMutation((status) =>
    readData(api.PUT("/schedules/{id}/attendance", { params: { path: { id } }, body: { status } })),
  );
}
