import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { useServices } from "@/services/ServicesContext";
import { deleteValue, readValue, writeValue } from "@/storage/keyValues";

export interface Draft<Values> {
  /** The future object's id. It is stored, so that a retry after a restart creates one object. */
  id: string;
  values: Values;
}

/** Reads the account's draft once for each opening of the screen. */
export function useStoredDraftQuery<Values>(
  accountId: string,
  storageKey: string,
): UseQueryResult<Draft<Values> | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [storageKey, accountId],
    queryFn: () => readValue<Draft<Values>>(database, accountId, storageKey),
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    meta: { persistence: "never" },
  });
}

/** Returns a function that stores the account's draft. Null deletes it. */
export function useWriteDraft<Values>(
  accountId: string,
  storageKey: string,
): (draft: Draft<Values> | null) => void {
  const { database, reportError } = useServices();
  return useCallback(
    (draft) => {
      const write = draft
        ? writeValue(database, accountId, storageKey, draft)
        : deleteValue(database, accountId, storageKey);
      write.catch(reportError);
    },
    [accountId, storageKey, database, reportError],
  );
}
