import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccountId, useApi } from "./ApiContext";
import { readData } from "./client";
import type { paths } from "./generated/schema";

export type CurrentUser = paths["/me"]["get"]["responses"][200]["content"]["application/json"];

export const CURRENT_USER_KEY = ["currentUser"] as const;

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  const api = useApi();
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: ({ signal }) => readData(api.GET("/me", { signal })),
    enabled: useAccountId() !== null,
    meta: { persistence: "always" },
  });
}
