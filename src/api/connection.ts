import type { Services } from "@/services/Services";

import { sendAsAccount } from "./authorization";
import { createApiClient, readData, type ApiClient } from "./client";
import { startConnectivity } from "./connectivity";
import { restoreSession, type Session } from "./session";

export interface ApiConnection {
  session: Session;
  /** Sends each request as the account that is signed in when the request is made. */
  api: ApiClient;
  /** Sends no token, for a request that must not be linked to the signed-in account. */
  guestApi: ApiClient;
  /** For work that outlives a screen: throws AccountChangedError under any other account. */
  createAccountApi(accountId: string): ApiClient;
  close(): void;
}

export async function openApiConnection({
  apiUrl,
  network,
  secureStorage,
}: Pick<Services, "apiUrl" | "network" | "secureStorage">): Promise<ApiConnection> {
  const guestApi = createApiClient(apiUrl, (request) => sendRequest(request));
  const session = await restoreSession(secureStorage, {
    refreshTokens: (refreshToken) =>
      readData(guestApi.POST("/auth/refresh", { body: { refreshToken } })),
    revokeToken: (refreshToken) =>
      readData(guestApi.POST("/auth/logout", { body: { refreshToken } })),
  });
  const { sendRequest, stop } = startConnectivity(network, apiUrl);

  return {
    session,
    api: createApiClient(apiUrl, (request) =>
      sendAsAccount(request, session.getAccountId(), session, sendRequest),
    ),
    guestApi,
    createAccountApi: (accountId) =>
      createApiClient(apiUrl, (request) => sendAsAccount(request, accountId, session, sendRequest)),
    close: stop,
  };
}
