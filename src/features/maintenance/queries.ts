import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { CURSOR_OPTIONS } from "@/api/queryOptions";
import { toLocalDate } from "@/utils/localDateTime";

import type { FuelEntry, Reminder, RunningCosts, ServiceEntry } from "./types";

type LogQuery<Entry> = UseInfiniteQueryResult<InfiniteData<{ items: Entry[] }>>;

export const maintenanceKeys = {
  all: ["maintenance"] as const,
  reminders: ["maintenance", "reminders"] as const,
  getServiceLog: (vehicleId: string) => ["maintenance", "serviceLog", vehicleId] as const,
  getFuelLog: (vehicleId: string) => ["maintenance", "fuelLog", vehicleId] as const,
  getRunningCosts: (vehicleId: string | null) =>
    ["maintenance", "runningCosts", vehicleId] as const,
};

/** One request serves the whole garage, and is always persisted for a ride that ends offline. */
export function useRemindersQuery(vehicleId: string): UseQueryResult<Reminder[]> {
  const api = useApi();
  return useQuery({
    queryKey: maintenanceKeys.reminders,
    queryFn: async ({ signal }) => (await readData(api.GET("/reminders", { signal }))).items,
    select: (reminders) => reminders.filter((reminder) => reminder.vehicleId === vehicleId),
    meta: { persistence: "always" },
  });
}

export function useServiceLogQuery(id: string): LogQuery<ServiceEntry> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: maintenanceKeys.getServiceLog(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET("/vehicles/{id}/service-entries", {
          params: { path: { id }, query: { cursor } },
          signal,
        }),
      ),
    ...CURSOR_OPTIONS,
  });
}

export function useFuelLogQuery(id: string): LogQuery<FuelEntry> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: maintenanceKeys.getFuelLog(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET("/vehicles/{id}/fuel-entries", {
          params: { path: { id }, query: { cursor } },
          signal,
        }),
      ),
    ...CURSOR_OPTIONS,
  });
}

/** Disabled while `id` is null. */
export function useRunningCostsQuery(id: string | null): UseQueryResult<RunningCosts> {
  const api = useApi();
  return useQuery({
    queryKey: maintenanceKeys.getRunningCosts(id),
    queryFn:
      id === null
        ? skipToken
        : ({ signal }) =>
            readData(
              api.GET("/vehicles/{id}/running-costs", {
                params: { path: { id }, query: { today: toLocalDate(new Date()) } },
                signal,
              }),
            ),
  });
}
