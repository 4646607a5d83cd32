import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { useServices } from "@/services/ServicesContext";
import { deleteValue, readValue, writeValue } from "@/storage/keyValues";

import { isBlank, type PostFormValues } from "./postSchema";

const STORAGE_KEY = "postDraft";

export interface PostDraft {
  /** The future post's id. It is stored, so that a retry after a restart creates one post. */
  id: string;
  values: PostFormValues;
}

/** Reads the account's draft once for each opening of the screen. */
export function useStoredDraftQuery(accountId: string): UseQueryResult<PostDraft | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [STORAGE_KEY, accountId],
    queryFn: () => readValue<PostDraft>(database, accountId, STORAGE_KEY),
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    meta: { persistence: "never" },
  });
}

/** Returns a function that stores the account's draft. Null or a blank draft deletes it. */
export function useWriteDraft(accountId: string): (draft: PostDraft | null) => void {
  const { database, reportError } = useServices();
  return useCallback(
    (draft) => {
      const write =
        draft && !isBlank(draft.values)
          ? writeValue(database, accountId, STORAGE_KEY, draft)
          : deleteValue(database, accountId, STORAGE_KEY);
      write.catch(reportError);
    },
    [accountId, database, reportError],
  );
}
