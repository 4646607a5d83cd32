import { createCredentials, OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { startTestApp } from "@/testing/render";

import { AccountChangedError, NetworkError } from "./errors";
import { SOCKET_REQUEST_TIMEOUT_MS } from "./socketClient";

async function startClient() {
  const { api, services, runtime } = await startTestApp();
  jest.useFakeTimers();
  const { socket } = runtime.crewChat;
  services.socketServer.handle("crew:join", () => ({ lastSeq: 7 }));
  const join = () => socket.request("crew:join", { crewId: "crew-1" }).catch((error) => error);
  return {
    api,
    services,
    socket,
    join,
    server: services.socketServer,
    session: runtime.connection.session,
  };
}

afterEach(() => jest.useRealTimers());

it("refreshes an expired token and reconnects", async () => {
  const { api, socket, server } = await startClient();
  const onOpen = jest.fn();
  socket.subscribe({ onOpen });
  await jest.advanceTimersByTimeAsync(0);
  api.handle("post", "/auth/refresh", () => ({
    accessToken: "renewed",
    refreshToken: "refresh",
    user: TEST_USER,
  }));

  server.expiredTokens.add(createCredentials().accessToken);
  server.disconnectAll();
  await jest.advanceTimersByTimeAsync(500);

  expect([...server.connections.values()]).toEqual(["renewed"]);
  expect(onOpen).toHaveBeenCalledTimes(2);
});

it("signs out when the refresh is refused", async () => {
  const { api, socket, server, session } = await startClient();
  api.handle("post", "/auth/refresh", () =>
    Promise.reject(createApiError(401, "invalid_refresh_token")),
  );
  server.expiredTokens.add(createCredentials().accessToken);

  socket.subscribe({ onOpen: jest.fn() });
  await jest.advanceTimersByTimeAsync(500);

  expect(session.getAccountId()).toBeNull();
});

it("closes the connection with its last subscriber", async () => {
  const { join, server } = await startClient();

  expect(await join()).toEqual({ lastSeq: 7 });
  expect(server.connections.size).toBe(0);
});

it("emits a request once the phone is back online", async () => {
  const { join, services } = await startClient();
  services.network.setConnected(false);
  const result = join();

  services.network.setConnected(true);

  expect(await result).toEqual({ lastSeq: 7 });
});

it("rejects a request with NetworkError after the timeout", async () => {
  const { join, server } = await startClient();
  server.isReachable = false;
  const result = join();

  await jest.advanceTimersByTimeAsync(SOCKET_REQUEST_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(NetworkError);
});

it("never emits a request under another account", async () => {
  const { join, server, session } = await startClient();
  const handleJoin = jest.fn();
  server.handle("crew:join", handleJoin);
  const result = join();

  await session.signIn(createCredentials(OTHER_ACCOUNT_ID));

  expect(await result).toBeInstanceOf(AccountChangedError);
  expect(handleJoin).not.toHaveBeenCalled();
});
