import { ApiError } from "@/api/errors";

const INITIAL_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 300_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True for a response that would be the same if the request were sent again. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Exponential backoff. `randomFraction` (0 to 1) spreads it over the upper half of the interval. */
export function calculateRetryDelayMs(failureCount: number, randomFraction: number): number {
  const intervalMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (intervalMs * (1 + randomFraction)) / 2;
}
