import { createStore, type StoreApi } from "zustand";

import type { SecureStorage } from "@/services/secureStorage";

import { ApiError } from "./errors";

const STORAGE_KEY = "credentials";

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Credentials extends Tokens {
  accountId: string;
}

interface SessionState {
  credentials: Credentials | null;
  /** True when the server, not the rider, ended the last session. */
  isExpired: boolean;
}

type RefreshOutcome = "refreshed" | "refused" | "unreachable";

interface TokenEndpoints {
  refreshTokens(refreshToken: string): Promise<Tokens>;
  revokeToken(refreshToken: string): Promise<unknown>;
}

export interface Session {
  store: StoreApi<SessionState>;
  getAccountId(): string | null;
  /** Calls `listener` when the signed-in account changes. Returns the unsubscriber. */
  subscribeToAccount(
    listener: (accountId: string | null, previousAccountId: string | null) => void,
  ): () => void;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  /** Replaces `rejectedAccessToken`. Concurrent callers share one request. */
  refresh(rejectedAccessToken: string): Promise<RefreshOutcome>;
}

/** Rejects when secure storage cannot be read, because a failed read is not a sign-out. */
export async function restoreSession(
  storage: SecureStorage,
  endpoints: TokenEndpoints,
): Promise<Session> {
  const storedValue = await storage.getItem(STORAGE_KEY);
  const store = createStore<SessionState>(() => ({
    credentials: storedValue ? (JSON.parse(storedValue) as Credentials) : null,
    isExpired: false,
  }));
  let pendingRefresh: { credentials: Credentials; outcome: Promise<RefreshOutcome> } | null = null;

  async function saveState(state: SessionState): Promise<void> {
    store.setState(state);
    if (state.credentials) await storage.setItem(STORAGE_KEY, JSON.stringify(state.credentials));
    else await storage.deleteItem(STORAGE_KEY);
  }

  async function requestRefresh(credentials: Credentials): Promise<RefreshOutcome> {
    const isCurrent = (): boolean => store.getState().credentials === credentials;
    let tokens: Tokens;
    try {
      tokens = await endpoints.refreshTokens(credentials.refreshToken);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) return "unreachable";
      if (isCurrent()) await saveState({ credentials: null, isExpired: true });
      return "refused";
    }
    if (!isCurrent()) return "refused";

    const { accessToken, refreshToken } = tokens;
    await saveState({
      credentials: { ...credentials, accessToken, refreshToken },
      isExpired: false,
    });
    return "refreshed";
  }

  return {
    store,
    getAccountId: () => selectAccountId(store.getState()),
    subscribeToAccount: (listener) =>
      store.subscribe((state, previousState) => {
        const accountId = selectAccountId(state);
        const previousAccountId = selectAccountId(previousState);
        if (accountId !== previousAccountId) listener(accountId, previousAccountId);
      }),
    signIn: (credentials) => saveState({ credentials, isExpired: false }),
    async signOut() {
      const { credentials } = store.getState();
      // Sign-out also works offline. The token is then deleted here and expires on the server.
      if (credentials) endpoints.revokeToken(credentials.refreshToken).catch(() => undefined);
      await saveState({ credentials: null, isExpired: false });
    },
    async refresh(rejectedAccessToken) {
      const { credentials } = store.getState();
      if (!credentials) return "refused";
      if (credentials.accessToken !== rejectedAccessToken) return "refreshed";

      if (pendingRefresh?.credentials !== credentials) {
        const outcome = requestRefresh(credentials).finally(() => {
          if (pendingRefresh?.outcome === outcome) pendingRefresh = null;
        });
        pendingRefresh = { credentials, outcome };
      }
      return pendingRefresh.outcome;
    },
  };
}

export function selectAccountId(state: SessionState): string | null {
  return state.credentials?.accountId ?? null;
}
