import { createCredentials, TEST_USER } from "./accounts";
import { createApiError, type FakeApi } from "./FakeApi";
import { createFakeApi } from "./render";

export const TEST_PASSWORD = "correct horse";
export const TEST_CODE = "123456";

function verifyCode(code: string): void {
  if (code !== TEST_CODE) throw createApiError(422, "incorrect_code", { code: "incorrect_code" });
}

/** A fake server on which TEST_PASSWORD and TEST_CODE sign in TEST_USER. */
export function createAuthApi({ isNewNumber = false } = {}): FakeApi {
  const api = createFakeApi();
  const { accessToken, refreshToken } = createCredentials();
  const session = { accessToken, refreshToken, user: TEST_USER };

  api.handle("get", "/auth/methods", () => ({ phone: true, passwordReset: true }));
  api.handle("post", "/auth/register", () => session);
  api.handle("post", "/auth/login", ({ body }) => {
    if (body.email === TEST_USER.email && body.password === TEST_PASSWORD) return session;
    throw createApiError(401, "invalid_credentials");
  });
  api.handle("post", "/auth/phone/code", () => undefined);
  api.handle("post", "/auth/phone/login", ({ body }) => {
    verifyCode(body.code);
    if (isNewNumber && !body.profile) throw createApiError(409, "profile_required");
    return session;
  });
  api.handle("post", "/auth/password-reset/code", () => undefined);
  api.handle("post", "/auth/password-reset", ({ body }) => {
    verifyCode(body.code);
    return session;
  });
  return api;
}
