import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";

import type { Services } from "@/services/Services";
import { deleteValue, DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";

import type { Session } from "./session";

/** Change the suffix when a cached response no longer fits the screens that read it. */
const STORAGE_KEY = "queryCache.1";
export const SAVE_DELAY_MS = 500;
export const MAX_RECENT_QUERY_COUNT = 100;
const MAX_PERSISTED_PAGE_COUNT = 2;

type DehydratedQuery = DehydratedState["queries"][number];

function limitPages(data: unknown): unknown {
  if (typeof data !== "object" || data === null || !("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Keeps the last data of a query whose refetch failed, without the error. */
function clearError(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
  };
}

/** The snapshot is bounded, so that saving and launching cost the same however much was browsed. */
function createSnapshot(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    serializeData: limitPages,
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.persistence !== "never",
  });
  const permanentQueries = queries.filter(({ meta }) => meta?.persistence === "always");
  const recentQueries = queries
    .filter(({ meta }) => meta?.persistence !== "always")
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_RECENT_QUERY_COUNT);
  return { mutations: [], queries: [...permanentQueries, ...recentQueries].map(clearError) };
}

interface QueryPersistence {
  /** Saves without the delay, for data that must be on disk before its source is deleted. */
  saveCache(): Promise<void>;
  stop(): void;
}

/**
 * Restores the signed-in account's cache and saves it after changes. An account change empties the
 * cache and deletes the previous account's copy.
 */
export async function startQueryPersistence(
  queryClient: QueryClient,
  session: Session,
  { database, reportError }: Pick<Services, "database" | "reportError">,
): Promise<QueryPersistence> {
  const getOwnerId = (): string => session.getAccountId() ?? DEVICE_OWNER_ID;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    return writeValue(database, getOwnerId(), STORAGE_KEY, createSnapshot(queryClient));
  }

  const snapshot = await readValue<DehydratedState>(database, getOwnerId(), STORAGE_KEY);
  if (snapshot) hydrate(queryClient, snapshot);

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (hasNewData || event.type === "removed") {
      saveTimer ??= setTimeout(() => saveCache().catch(reportError), SAVE_DELAY_MS);
    }
  });
  const unsubscribeFromAccount = session.subscribeToAccount((_, previousAccountId) => {
    if (previousAccountId) {
      // The navigator remounts after a sign-out, so no screen observes the removed queries.
      queryClient.clear();
      deleteValue(database, previousAccountId, STORAGE_KEY).catch(reportError);
    } else {
      // A guest's screens stay mounted through sign-in, and their data is public.
      void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
    }
  });

  return {
    saveCache,
    stop() {
      unsubscribeFromCache();
      unsubscribeFromAccount();
      clearTimeout(saveTimer);
    },
  };
}
