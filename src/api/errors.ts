/** The server answered with an error. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
    /** An error code for each refused field. */
    readonly fields: Record<string, string> = {},
  ) {
    super(`Request failed with status ${status} and code ${code}`);
  }
}

/** No response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

/** The account that made the request is no longer the signed-in one. */
export class AccountChangedError extends Error {
  override name = "AccountChangedError";
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** For a deletion: a retry after a lost response finds the object already deleted. */
export function ignoreNotFound(error: unknown): void {
  if (!isNotFoundError(error)) throw error;
}
