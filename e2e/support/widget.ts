import type { Locator } from "@playwright/test";

import type { Phone } from "./Phone";

/** Opens the phone's home screen in a second tab, while the app keeps running. */
export async function placeWidget({ page }: Phone): Promise<Locator> {
  const homeScreen = await page.context().newPage();
  await homeScreen.goto(`${process.env.E2E_PREVIEW_URL}/?widget`);
  return homeScreen.getByRole("button");
}

export async function quitApp({ page }: Phone): Promise<void> {
  await page.goto("about:blank");
}
