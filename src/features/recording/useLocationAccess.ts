import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { LocationAccess } from "@/services/location";
import { useServices } from "@/services/ServicesContext";

const ACCESS_QUERY_KEY = ["locationAccess"];

type AccessProblem = Exclude<LocationAccess, "granted" | "undetermined">;

/** What the rider must change in Settings. It is checked again whenever the app returns. */
export function useAccessProblem(): AccessProblem | null {
  const { location } = useServices();
  const { data: access = "undetermined" } = useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => location.getAccess(),
    networkMode: "always",
    refetchOnMount: "always",
    refetchOnWindowFocus: "always",
    meta: { persistence: "never" },
  });
  return access === "granted" || access === "undetermined" ? null : access;
}

/** Returns a function that prompts when needed and resolves to whether a ride can record. */
export function useRequestAccess(): () => Promise<boolean> {
  const { location } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const access = await location.requestAccess();
    queryClient.setQueryData(ACCESS_QUERY_KEY, access);
    return access === "granted";
  };
}
