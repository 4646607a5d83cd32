import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { ApiError, NetworkError } from "./errors";

const STALE_TIME_MS = 30_000;
const DAY_MS = 86_400_000;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** "never" suits search results, and "always" what a ride needs offline. Default: "recent". */
      persistence?: "never" | "recent" | "always";
    };
  }
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  // The retry after a NetworkError waits until the server answers again.
  if (error instanceof NetworkError) return failureCount < 2;
  return error instanceof ApiError && error.status >= 500 && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: 14 * DAY_MS, retry: shouldRetryQuery },
      // An offline write fails at once. Writes that must survive go through the upload queue.
      mutations: { networkMode: "always" },
    },
  });
}

/** Refetches stale queries when the app returns to the foreground. Returns the unsubscriber. */
export function startFocusTracking(): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => subscription.remove();
}
