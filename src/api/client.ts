import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "./errors";
import type { components, paths } from "./generated/schema";
import type { SendRequest } from "./transport";

export type ApiClient = Client<paths>;
export type Schemas = components["schemas"];

export function createApiClient(baseUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Returns the body of a successful call, and throws an ApiError for any other. */
export async function readData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) return data as Data;

  // A proxy's error page has no `code`.
  const body = error as { code?: string; fields?: Record<string, string> } | undefined;
  throw new ApiError(response.status, body?.code ?? "unknown", body?.fields);
}
