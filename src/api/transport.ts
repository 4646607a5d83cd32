import type { Fetch } from "@/services/network";

import { NetworkError } from "./errors";

export type SendRequest = (request: Request) => Promise<Response>;

export const REQUEST_TIMEOUT_MS = 20_000;
const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

function getTimeoutMs({ method, url }: Request): number {
  const isPhotoUpload = method === "POST" && url.endsWith("/photos");
  return isPhotoUpload ? PHOTO_UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

/**
 * Sends a request and reads its whole body within a timeout. Every failure to do so is a
 * NetworkError, unless the caller aborted.
 */
export function createTransport(fetch: Fetch, onNetworkError: () => void): SendRequest {
  return async (request) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, getTimeoutMs(request));
    if (request.signal.aborted) abortRequest();
    request.signal.addEventListener("abort", abortRequest);

    try {
      const response = await fetch(request, { signal: controller.signal });
      const body = await response.text();
      return new Response(body || null, { status: response.status });
    } catch (error) {
      if (request.signal.aborted) throw error;
      onNetworkError();
      throw new NetworkError(`${request.method} request got no response`, { cause: error });
    } finally {
      clearTimeout(timer);
      request.signal.removeEventListener("abort", abortRequest);
    }
  };
}
