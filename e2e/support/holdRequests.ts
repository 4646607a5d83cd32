import type { Page } from "@playwright/test";

/** Keeps requests to `url` pending. The returned function fails them, and later ones, with 500. */
export async function holdRequests(page: Page, url: string | RegExp): Promise<() => void> {
  let failRequests = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, async (route) => {
    await failure;
    await route.fulfill({
      status: 500,
      json: { code: "internal_error" },
      headers: { "Access-Control-Allow-Origin": "*" },
    });
  });
  return failRequests;
}
