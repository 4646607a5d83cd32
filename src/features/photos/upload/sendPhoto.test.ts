import { sendAsAccount } from "@/api/authorization";
import { createApiClient } from "@/api/client";
import { TEST_USER } from "@/testing/accounts";
import { startTestApp } from "@/testing/render";

import { sendPhoto } from "./sendPhoto";

const PHOTO_ID = "00000000-0000-4000-8000-00000000b001";

// The phone's Request polyfill, and the converter that Expo's fetch applies to its body.
const polyfill = jest.requireActual("whatwg-fetch");
const { normalizeBodyInitAsync } = jest.requireActual("expo/src/winter/fetch/RequestUtils");

it("reaches Expo's native fetch as a multipart form with every byte intact", async () => {
  const { session } = (await startTestApp()).runtime.connection;
  Object.assign(globalThis, { Request: polyfill.Request, Headers: polyfill.Headers });
  const jpeg = Uint8Array.from({ length: 256 }, (_, index) => index);
  const sendRequest = jest.fn(async (_request: Request) => new Response("{}"));
  const api = createApiClient("http://api.test", (request) =>
    sendAsAccount(request, TEST_USER.id, session, sendRequest),
  );

  await sendPhoto(api, PHOTO_ID, jpeg);

  const request = sendRequest.mock.calls[0]![0] as Request & { _bodyInit: unknown };
  const { body } = await normalizeBodyInitAsync(request._bodyInit);
  const headers = { "Content-Type": request.headers.get("Content-Type")! };
  const form = (await new Response(body, { headers }).formData()) as unknown as Map<string, Blob>;
  expect(form.get("id")).toBe(PHOTO_ID);
  expect([...new Uint8Array(await form.get("file")!.arrayBuffer())]).toEqual([...jpeg]);
});
