import type { CurrentUser } from "@/api/currentUser";
import type { Credentials } from "@/api/session";

export const TEST_USER: CurrentUser = {
  id: "00000000-0000-4000-8000-000000000001",
  nickname: "Jiho",
  email: "jiho@example.com",
  phoneNumber: null,
  region: null,
  avatar: null,
  avatarUrl: null,
  createdAt: "2026-03-01T00:00:00Z",
};

export const OTHER_ACCOUNT_ID = "00000000-0000-4000-8000-000000000002";

export function createCredentials(accountId: string = TEST_USER.id): Credentials {
  return { accountId, accessToken: `access-${accountId}`, refreshToken: `refresh-${accountId}` };
}
