import type {
  HttpMethod,
  OperationRequestBodyContent,
  PathsWithMethod,
  ResponseObjectMap,
  SuccessResponse,
} from "openapi-typescript-helpers";

import { ApiError } from "@/api/errors";
import type { paths } from "@/api/generated/schema";
import type { Fetch } from "@/services/network";

export const FAKE_API_URL = "http://api.test";

export interface FakeRequest<Body = unknown> {
  method: string;
  path: string;
  pathParameters: Record<string, string>;
  query: URLSearchParams;
  body: Body;
  accessToken: string | null;
}

type ResponseBody<Operation> = [
  SuccessResponse<ResponseObjectMap<Operation> & Record<number, unknown>, "application/json">,
] extends [infer Body]
  ? [Body] extends [never]
    ? void
    : Body
  : never;

type Handler<Operation> = (
  request: FakeRequest<OperationRequestBodyContent<Operation>>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;

interface Route {
  method: string;
  pattern: RegExp;
  handler(request: FakeRequest<never>): unknown;
}

/** Throw the result from a handler to send the server's error body. */
export function createApiError(
  status: number,
  code: string,
  fields: Record<string, string> = {},
): ApiError {
  return new ApiError(status, code, fields);
}

/** A file's value is its content as text. */
async function readForm(request: Request): Promise<Record<string, string>> {
  const parts = (await request.text()).matchAll(/; name="(\w+)".*?\r\n\r\n(.*?)\r\n--/gs);
  return Object.fromEntries([...parts].map(([, name, value]) => [name, value]));
}

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get("Content-Type")?.startsWith("multipart/")) return readForm(request);
  const isJson = request.headers.get("Content-Type") === "application/json";
  return isJson ? request.json() : undefined;
}

/** An in-memory server whose handlers are typed by the OpenAPI file. */
export class FakeApi {
  /** Every request that reached the server, oldest first. */
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  private readonly routes: Route[] = [];

  /** A later handler replaces an earlier one for the same method and path. */
  handle<Method extends HttpMethod, Path extends PathsWithMethod<paths, Method>>(
    method: Method,
    path: Path,
    handler: Handler<paths[Path][Method]>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/{(\w+)}/g, "(?<$1>[^/]+)")}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  listRequests(method: HttpMethod, path: string): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  /** A handler that throws anything but an ApiError simulates a lost response. */
  readonly fetch: Fetch = async (request) => {
    if (!this.isReachable) throw new TypeError("Network request failed");

    const { pathname: path, searchParams: query } = new URL(request.url);
    const method = request.method.toLowerCase();
    const routes = this.routes.filter((item) => item.method === method && item.pattern.test(path));
    // A literal path such as /rides/active wins over /rides/{id}.
    const route = routes.find((item) => !item.pattern.exec(path)?.groups) ?? routes[0];
    const fakeRequest = {
      method,
      path,
      pathParameters: { ...route?.pattern.exec(path)?.groups },
      query,
      body: (await readBody(request)) as never,
      accessToken: request.headers.get("Authorization")?.replace("Bearer ", "") ?? null,
    };
    this.requests.push(fakeRequest);

    try {
      if (!route) throw createApiError(404, "not_found");
      const body = await route.handler(fakeRequest);
      if (body === undefined) return new Response(null, { status: 204 });
      return new Response(JSON.stringify(body));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields } = error;
      return new Response(JSON.stringify({ code, message, fields }), { status });
    }
  };
}
