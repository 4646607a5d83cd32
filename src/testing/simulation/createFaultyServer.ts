import type { Credentials } from "@/api/session";
import type { Fetch } from "@/services/network";

import { createApiError, FakeApi } from "../FakeApi";
import { FakeRideServer } from "../FakeRideServer";

const FAULT_PROBABILITY = 0.04;
const MAX_LATENCY_TICKS = 3;

interface FaultyServer {
  rideServer: FakeRideServer;
  fetch: Fetch;
  hasFaults: boolean;
  faultCounts: Record<"lostRequest" | "lostResponse" | "serverError" | "expiredToken", number>;
  issueCredentials(accountId: string): Credentials;
}

export async function waitForTicks(tickCount: number): Promise<void> {
  for (let index = 0; index < tickCount; index += 1) await new Promise(setImmediate);
}

/** The fake ride server behind a network that loses, delays and fails requests at random. */
export function createFaultyServer(random: () => number): FaultyServer {
  const api = new FakeApi();
  const accountIdsByToken = new Map<string | null, string>();
  let tokenCount = 0;

  function injectFault(fault: keyof FaultyServer["faultCounts"]): boolean {
    const isInjected = server.hasFaults && random() < FAULT_PROBABILITY;
    if (isInjected) server.faultCounts[fault] += 1;
    return isInjected;
  }

  const server: FaultyServer = {
    rideServer: new FakeRideServer(api, ({ accessToken }) => {
      if (injectFault("expiredToken")) accountIdsByToken.delete(accessToken);
      const accountId = accountIdsByToken.get(accessToken);
      if (!accountId) throw createApiError(401, "unauthorized");
      return accountId;
    }),
    // An aborted request still arrives, possibly after later ones.
    async fetch(request, options) {
      await waitForTicks(Math.floor(random() * MAX_LATENCY_TICKS));
      if (injectFault("lostRequest")) throw new TypeError("Network request failed");
      if (injectFault("serverError")) return new Response(null, { status: 503 });
      const response = await api.fetch(request, options);
      if (injectFault("lostResponse") || options.signal.aborted)
        throw new TypeError("Network request failed");
      return response;
    },
    hasFaults: true,
    faultCounts: { lostRequest: 0, lostResponse: 0, serverError: 0, expiredToken: 0 },
    issueCredentials(accountId) {
      const accessToken = `access-${(tokenCount += 1)}`;
      accountIdsByToken.set(accessToken, accountId);
      return { accountId, accessToken, refreshToken: accountId };
    },
  };
  api.handle("post", "/auth/refresh", ({ body }) => server.issueCredentials(body.refreshToken));
  return server;
}
