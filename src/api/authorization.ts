import { AccountChangedError, NetworkError } from "./errors";
import type { Session } from "./session";
import type { SendRequest } from "./transport";

/**
 * Sends `request` as `accountId` (null for a guest), refreshing the session once after a 401.
 * Throws AccountChangedError instead of sending or returning anything under another account.
 */
export async function sendAsAccount(
  request: Request,
  accountId: string | null,
  session: Session,
  sendRequest: SendRequest,
): Promise<Response> {
  function assertSameAccount(): void {
    if (session.getAccountId() !== accountId) {
      throw new AccountChangedError("The signed-in account changed during the request");
    }
  }

  function getCurrentToken(): string | undefined {
    assertSameAccount();
    return session.store.getState().credentials?.accessToken;
  }

  async function sendWithToken(accessToken: string | undefined): Promise<Response> {
    const attempt = new Request(request.clone(), { signal: request.signal });
    if (accessToken) attempt.headers.set("Authorization", `Bearer ${accessToken}`);
    const response = await sendRequest(attempt);
    assertSameAccount();
    return response;
  }

  const accessToken = getCurrentToken();
  const response = await sendWithToken(accessToken);
  if (response.status !== 401 || !accessToken) return response;

  const outcome = await session.refresh(accessToken);
  if (outcome === "unreachable") throw new NetworkError("The session could not be refreshed");
  return outcome === "refreshed" ? sendWithToken(getCurrentToken()) : response;
}
