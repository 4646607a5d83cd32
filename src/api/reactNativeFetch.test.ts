import { createCredentials, TEST_USER } from "@/testing/accounts";
import { createFakeNetwork, createMemorySecureStorage } from "@/testing/createTestServices";
import { createApiError, FAKE_API_URL, FakeApi } from "@/testing/FakeApi";

import { readData } from "./client";
import { openApiConnection, type ApiConnection } from "./connection";

// React Native takes these classes from whatwg-fetch. Every other test runs with Node's.
const polyfill = jest.requireActual("whatwg-fetch");
const nodeClasses = { Headers, Request, Response };
const RIDE_PARAMS = { path: { id: "ride" } };
let server: FakeApi;
let connection: ApiConnection;

beforeEach(async () => {
  const { Headers, Request, Response } = polyfill;
  Object.assign(globalThis, { Headers, Request, Response });
  server = new FakeApi();
  connection = await openApiConnection({
    apiUrl: FAKE_API_URL,
    network: createFakeNetwork(server),
    secureStorage: createMemorySecureStorage(),
  });
  await connection.session.signIn(createCredentials());
});

afterEach(() => {
  connection.close();
  Object.assign(globalThis, nodeClasses);
});

it("sends the body again with the new token after a 401", async () => {
  const tokens = { accessToken: "new-access", refreshToken: "new-refresh", user: TEST_USER };
  server.handle("post", "/auth/refresh", () => tokens);
  server.handle("post", "/rides/{id}/points", ({ accessToken }) => {
    if (accessToken !== tokens.accessToken) throw createApiError(401, "unauthenticated");
  });
  const body = { points: [{ seq: 0, lat: 37, lng: 127, segment: 0, t: "2027-01-10T00:00:00Z" }] };

  await readData(connection.api.POST("/rides/{id}/points", { params: RIDE_PARAMS, body }));

  expect(server.listRequests("post", "/rides/ride/points")).toMatchObject([
    { body, accessToken: createCredentials().accessToken },
    { body, accessToken: tokens.accessToken },
  ]);
});

it("sends a binary body with its own content type", async () => {
  const fetch = jest.spyOn(server, "fetch").mockResolvedValue(new Response("{}"));
  const bytes = Uint8Array.of(0xff, 0xd8, 0x00, 0x80);
  const contentType = "multipart/form-data; boundary=photo";

  await connection.api.POST("/photos", {
    body: { id: "photo", file: "photo.jpg" },
    bodySerializer: () => bytes,
    headers: { "Content-Type": contentType },
  });

  const [request] = fetch.mock.lastCall!;
  expect(request.headers.get("Content-Type")).toBe(contentType);
  expect([...new Uint8Array(await request.arrayBuffer())]).toEqual([...bytes]);
});

it("reads a JSON response", async () => {
  const user = { ...TEST_USER, nickname: "지호" };
  server.handle("get", "/me", () => user);

  expect(await readData(connection.api.GET("/me"))).toEqual(user);
});

it("reads the code of an error response", async () => {
  await expect(readData(connection.api.GET("/me"))).rejects.toMatchObject({
    status: 404,
    code: "not_found",
  });
});

it("passes the caller's abort on to fetch", async () => {
  const controller = new AbortController();
  const fetch = jest.spyOn(server, "fetch").mockImplementation(async () => {
    controller.abort();
    return new Response("{}");
  });

  await connection.api.GET("/me", { signal: controller.signal });

  expect(fetch.mock.lastCall?.[1].signal.aborted).toBe(true);
});
