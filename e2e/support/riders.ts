import { randomUUID } from "node:crypto";

import createClient from "openapi-fetch";

import { readData, type ApiClient } from "@/api/client";
import type { paths } from "@/api/generated/schema";
import type { Credentials } from "@/api/session";

export interface Rider {
  nickname: string;
  email: string;
  password: string;
  credentials: Credentials;
  /** Calls the real server as this rider, to arrange and to verify. */
  api: ApiClient;
}

export function createServerClient(accessToken?: string): ApiClient {
  return createClient<paths>({
    baseUrl: process.env.E2E_API_URL,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
}

export async function signInRider(email: string, password: string): Promise<Rider> {
  const { accessToken, refreshToken, user } = await readData(
    createServerClient().POST("/auth/login", { body: { email, password } }),
  );
  return {
    nickname: user.nickname,
    email,
    password,
    credentials: { accountId: user.id, accessToken, refreshToken },
    api: createServerClient(accessToken),
  };
}

export async function createRider(nickname = "Jiho"): Promise<Rider> {
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  await readData(
    createServerClient().POST("/auth/register", {
      body: { email, password, nickname, acceptsTerms: true },
    }),
  );
  return signInRider(email, password);
}
