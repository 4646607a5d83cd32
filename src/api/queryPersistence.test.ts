import type { QueryClient } from "@tanstack/react-query";

import { createCredentials, OTHER_ACCOUNT_ID } from "@/testing/accounts";
import { createTestServices, type TestServices } from "@/testing/createTestServices";
import { FakeApi } from "@/testing/FakeApi";

import { createQueryClient } from "./queryClient";
import { MAX_RECENT_QUERY_COUNT, SAVE_DELAY_MS, startQueryPersistence } from "./queryPersistence";
import { restoreSession, type Session } from "./session";

const KEY = ["vehicles"];
let services: TestServices;
let session: Session;
let queryClient: QueryClient;

async function launchApp() {
  const client = createQueryClient();
  await startQueryPersistence(client, session, services);
  return client;
}

async function relaunchApp() {
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  return launchApp();
}

beforeEach(async () => {
  services = await createTestServices(new FakeApi());
  jest.useFakeTimers();
  session = await restoreSession(services.secureStorage, {
    refreshTokens: jest.fn(),
    revokeToken: async () => undefined,
  });
  await session.signIn(createCredentials());
  queryClient = await launchApp();
});

afterEach(() => jest.useRealTimers());

it("restores data after a relaunch", async () => {
  queryClient.setQueryData(KEY, "MT-07");

  expect((await relaunchApp()).getQueryData(KEY)).toBe("MT-07");
});

it("keeps the data of a query whose refetch failed", async () => {
  queryClient.setQueryData(KEY, "MT-07");
  await queryClient.prefetchQuery({
    queryKey: KEY,
    queryFn: () => Promise.reject(new Error("refetch failed")),
    staleTime: 0,
  });

  expect((await relaunchApp()).getQueryState(KEY)).toMatchObject({ data: "MT-07", error: null });
});

it("keeps an 'always' query when newer ones exceed the limit", async () => {
  await queryClient.prefetchQuery({
    queryKey: KEY,
    queryFn: () => "MT-07",
    meta: { persistence: "always" },
  });
  for (let index = 0; index < MAX_RECENT_QUERY_COUNT * 2; index++) {
    queryClient.setQueryData(["post", index], index, { updatedAt: Date.now() + 1 });
  }

  const restoredClient = await relaunchApp();

  expect(restoredClient.getQueryData(KEY)).toBe("MT-07");
  expect(restoredClient.getQueryCache().getAll()).toHaveLength(MAX_RECENT_QUERY_COUNT + 1);
});

it("keeps only the first pages of a list", async () => {
  queryClient.setQueryData(KEY, { pages: ["a", "b", "c"], pageParams: [null, 1, 2] });

  expect((await relaunchApp()).getQueryData(KEY)).toEqual({
    pages: ["a", "b"],
    pageParams: [null, 1],
  });
});

it("shows the next account nothing of the previous one", async () => {
  queryClient.setQueryData(KEY, "MT-07");

  await session.signIn(createCredentials(OTHER_ACCOUNT_ID));

  expect(queryClient.getQueryData(KEY)).toBeUndefined();
});

it("deletes the stored cache at sign-out", async () => {
  queryClient.setQueryData(KEY, "MT-07");
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  await session.signOut();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  const rows = await services.database.selectAll("SELECT value FROM key_values");
  expect(JSON.stringify(rows)).not.toContain("MT-07");
});
