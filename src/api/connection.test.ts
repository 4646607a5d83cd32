import { onlineManager } from "@tanstack/react-query";

import { createCredentials, OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { createFakeNetwork, createMemorySecureStorage } from "@/testing/createTestServices";
import { createApiError, FAKE_API_URL, FakeApi } from "@/testing/FakeApi";

import { readData } from "./client";
import { openApiConnection, type ApiConnection } from "./connection";
import { HEALTH_CHECK_DELAYS_MS } from "./connectivity";
import { AccountChangedError, NetworkError } from "./errors";
import { REQUEST_TIMEOUT_MS } from "./transport";

const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh", user: TEST_USER };
let server: FakeApi;
let services: Parameters<typeof openApiConnection>[0];
let connection: ApiConnection;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  server = new FakeApi();
  server.handle("get", "/me", () => TEST_USER);
  server.handle("post", "/auth/refresh", () => NEW_TOKENS);
  services = {
    apiUrl: FAKE_API_URL,
    network: createFakeNetwork(server),
    secureStorage: createMemorySecureStorage(),
  };
  connection = await openApiConnection(services);
  await connection.session.signIn(createCredentials());
});

afterEach(() => {
  connection.close();
  jest.useRealTimers();
});

function fetchCurrentUser() {
  return readData(connection.api.GET("/me"));
}

function expireAccessToken() {
  server.handle("get", "/me", ({ accessToken }) => {
    if (accessToken !== NEW_TOKENS.accessToken) throw createApiError(401, "unauthenticated");
    return TEST_USER;
  });
}

function refuseRefresh(status: number) {
  server.handle("post", "/auth/refresh", () => {
    throw createApiError(status, "refused");
  });
}

describe("an expired access token", () => {
  beforeEach(expireAccessToken);

  it("is refreshed, and the request is repeated", async () => {
    expect(await fetchCurrentUser()).toEqual(TEST_USER);
  });

  it("is refreshed once for concurrent requests", async () => {
    await Promise.all([fetchCurrentUser(), fetchCurrentUser(), fetchCurrentUser()]);

    expect(server.listRequests("post", "/auth/refresh")).toHaveLength(1);
  });

  it("is replaced in secure storage", async () => {
    await fetchCurrentUser();

    const { session, close } = await openApiConnection(services);
    close();
    expect(session.store.getState().credentials?.refreshToken).toBe(NEW_TOKENS.refreshToken);
  });

  it("signs the rider out when the refresh is refused", async () => {
    refuseRefresh(401);

    await expect(fetchCurrentUser()).rejects.toMatchObject({ status: 401 });
    expect(connection.session.store.getState()).toEqual({ credentials: null, isExpired: true });
  });

  it.each([429, 500, 503])("keeps the session when the refresh gets %d", async (status) => {
    refuseRefresh(status);

    await expect(fetchCurrentUser()).rejects.toBeInstanceOf(NetworkError);
    expect(connection.session.getAccountId()).toBe(TEST_USER.id);
  });

  it("does not replace the tokens of an account that signed in during the refresh", async () => {
    const otherCredentials = createCredentials(OTHER_ACCOUNT_ID);
    server.handle("post", "/auth/refresh", async () => {
      await connection.session.signIn(otherCredentials);
      return NEW_TOKENS;
    });

    await expect(fetchCurrentUser()).rejects.toThrow();
    expect(connection.session.store.getState().credentials).toEqual(otherCredentials);
  });
});

describe("an account change", () => {
  it("discards a response to the previous account", async () => {
    server.handle("get", "/me", async () => {
      await connection.session.signIn(createCredentials(OTHER_ACCOUNT_ID));
      return TEST_USER;
    });

    await expect(fetchCurrentUser()).rejects.toBeInstanceOf(AccountChangedError);
  });

  it("stops an account's client from sending", async () => {
    const accountApi = connection.createAccountApi(TEST_USER.id);
    await connection.session.signIn(createCredentials(OTHER_ACCOUNT_ID));

    await expect(accountApi.GET("/me")).rejects.toBeInstanceOf(AccountChangedError);
    expect(server.requests).toEqual([]);
  });
});

describe("sign-out", () => {
  it("deletes the stored tokens while the server is unreachable", async () => {
    server.isReachable = false;

    await connection.session.signOut();

    expect(await services.secureStorage.getItem("credentials")).toBeNull();
  });

  it("revokes the refresh token also when secure storage fails to delete it", async () => {
    jest
      .spyOn(services.secureStorage, "deleteItem")
      .mockRejectedValue(new Error("keychain locked"));

    await expect(connection.session.signOut()).rejects.toThrow("keychain locked");
    await jest.advanceTimersByTimeAsync(0);

    expect(server.listRequests("post", "/auth/logout")).toHaveLength(1);
  });

  it("revokes the refresh token", async () => {
    await connection.session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.listRequests("post", "/auth/logout")).toMatchObject([
      { body: { refreshToken: createCredentials().refreshToken } },
    ]);
  });
});

it("fails to start, instead of signing out, when secure storage cannot be read", async () => {
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error("keychain locked"));

  await expect(openApiConnection(services)).rejects.toThrow("keychain locked");
});

describe("an unreachable server", () => {
  beforeEach(async () => {
    server.isReachable = false;
    await fetchCurrentUser().catch(() => undefined);
  });

  it("sets the app offline", () => {
    expect(onlineManager.isOnline()).toBe(false);
  });

  it("sets the app online again once a later health check gets a response", async () => {
    await jest.advanceTimersByTimeAsync(HEALTH_CHECK_DELAYS_MS[0]);
    server.isReachable = true;

    await jest.advanceTimersByTimeAsync(HEALTH_CHECK_DELAYS_MS[1]);

    expect(onlineManager.isOnline()).toBe(true);
  });
});

it("fails a request that gets no response before the timeout", async () => {
  const { api, close } = await openApiConnection({
    ...services,
    network: {
      ...services.network,
      fetch: (_, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
    },
  });
  const result = api.GET("/me").catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  close();

  expect(await result).toBeInstanceOf(NetworkError);
});
