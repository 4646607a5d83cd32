import { useStore } from "zustand";

import { createRequiredContext } from "@/utils/createRequiredContext";

import type { ApiClient } from "./client";
import type { ApiConnection } from "./connection";
import { selectAccountId, type Session } from "./session";

export const [ApiContext, useApiConnection] = createRequiredContext<ApiConnection>("ApiContext");

export function useApi(): ApiClient {
  return useApiConnection().api;
}

export function useSession(): Session {
  return useApiConnection().session;
}

/** Returns null for a guest. */
export function useAccountId(): string | null {
  return useStore(useSession().store, selectAccountId);
}
