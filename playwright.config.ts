import { defineConfig } from "@playwright/test";
import which from "which";

import type { ScreenshotOptions } from "./e2e/support/screenshots";

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, fontScale: 1 };
const SMALL_PHONE_WITH_LARGE_TEXT = { viewport: { width: 320, height: 640 }, fontScale: 1.3 };

export default defineConfig<ScreenshotOptions>({
  globalSetup: "./e2e/support/globalSetup.ts",
  outputDir: "build/test-results",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: STANDARD_PHONE.viewport,
    locale: "en-US",
    timezoneId: "Asia/Seoul",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    ...["en-US", "ko-KR"].flatMap((locale) =>
      [STANDARD_PHONE, SMALL_PHONE_WITH_LARGE_TEXT].map((phone) => ({
        name: `screenshots-${locale.slice(0, 2)}-${phone.viewport.width}`,
        testDir: "e2e/screenshots",
        use: { ...phone, locale, deviceScaleFactor: 2 },
      })),
    ),
  ],
});
