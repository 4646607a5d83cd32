import type { Locator, Page } from "@playwright/test";

import type { Rider } from "./riders";

const CACHE_SAVE_WAIT_MS = 1_500;

/** The app in the browser preview, with the controls of its fake device. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Launches the app, signed in as `rider` or else on the Sign-in screen. */
  async launch(rider?: Rider): Promise<void> {
    const previewUrl = process.env.E2E_PREVIEW_URL;
    if (rider) {
      await this.page.goto(`${previewUrl}/preview.css`);
      await this.page.evaluate(
        (credentials) => localStorage.setItem("secure.credentials", JSON.stringify(credentials)),
        rider.credentials,
      );
    }
    await this.page.goto(`${previewUrl}/?phone&api=${process.env.E2E_API_URL}`);
  }

  /** Kills the app and launches it again. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** The query cache is written to SQLite shortly after its last change. */
  async waitForCacheSave(): Promise<void> {
    await this.page.waitForTimeout(CACHE_SAVE_WAIT_MS);
  }

  /** Changes a store of dev/preview/device. */
  async setDeviceState(storeName: string, state: object): Promise<void> {
    await this.page.evaluate(([name, value]) => window.deviceStores?.[name]?.setState(value), [
      storeName,
      state,
    ] as const);
  }

  async getDeviceState<State>(storeName: string): Promise<State> {
    return this.page.evaluate(
      (name) => window.deviceStores?.[name]?.getState() as State,
      storeName,
    );
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.setDeviceState("network", { isOffline });
  }

  /** Screens below the top one stay mounted, so this matches the topmost visible text. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(":visible:not([aria-hidden=true] *)"))
      .last();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  getInput(label: string | RegExp): Locator {
    return this.page.getByRole("textbox", { name: label, exact: true }).last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** A row's accessible name starts with its title, and continues with its subtitle. */
  async pressRow(title: string): Promise<void> {
    await this.pressButton(new RegExp(`^${title}`));
  }

  async openTab(name: string | RegExp): Promise<void> {
    await this.page.getByRole("tab", { name, exact: true }).click();
  }
}
