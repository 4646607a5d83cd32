import { randomInt } from "node:crypto";

import { expect } from "@playwright/test";

interface SentMessage {
  to: string;
  text: string;
}

/** Returns a mobile number as riders type it, and as the server addresses it. */
export function createPhoneNumber(): { typed: string; e164: string } {
  const [prefix, suffix] = [randomInt(3000, 5000), randomInt(1000, 10_000)];
  return { typed: `010-${prefix}-${suffix}`, e164: `+8210${prefix}${suffix}` };
}

async function findLatestCode(recipient: string): Promise<string> {
  const response = await fetch(`${process.env.E2E_API_URL}/dev/messages`);
  const messages = (await response.json()) as SentMessage[];
  return messages.find(({ to }) => to === recipient)?.text.match(/\d{6}/)?.[0] ?? "";
}

/** Waits for a code in the dev server's fake SMS and mail. */
export async function waitForCode(recipient: string): Promise<string> {
  await expect.poll(() => findLatestCode(recipient)).not.toBe("");
  return findLatestCode(recipient);
}
