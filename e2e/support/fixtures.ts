import { test as base, expect, type Page } from "@playwright/test";

import { Phone } from "./Phone";
import { createRider, type Rider } from "./riders";

interface Fixtures {
  phone: Phone;
  /** A second device with its own storage. */
  secondPhone: Phone;
  /** A new account with nothing in it. */
  rider: Rider;
}

/** Runs the test with a phone, and fails it on any uncaught error in the app. */
async function providePhone(page: Page, provide: (phone: Phone) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on("pageerror", (error) => uncaughtErrors.push(error));
  await provide(new Phone(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  phone: ({ page }, provide) => providePhone(page, provide),
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  rider: async ({}, provide) => provide(await createRider()),
});

export { expect };
