import { createInstance, type TFunction } from "i18next";

import { en } from "@/locales/en";
import { ko } from "@/locales/ko";

import { test as base } from "./fixtures";

const ANIMATION_SETTLE_MS = 500;

export interface ScreenshotOptions {
  fontScale: number;
}

interface ScreenshotFixtures {
  /** Translates into the project's language, so that one script serves both. */
  t: TFunction;
  /** Writes build/screenshots/<language>-<width>/<name>.png. */
  saveScreenshot(name: string): Promise<void>;
}

/** Runs in the page. A browser has no system text size, so this scales each text as a phone would. */
function scaleFonts(fontScale: number): void {
  const elements = Array.from(document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span"))
    // Icons are glyphs too, but do not follow the text size.
    .filter(
      (element) => !element.dataset.isScaled && !element.style.fontFamily.includes("aterial"),
    );
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.dataset.isScaled = "true";
    element.style.fontSize = `${fontSize * fontScale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  fontScale: [1, { option: true }],
  t: async ({ locale }, provide) =>
    provide(
      await createInstance().init({
        resources: { en: { translation: en }, ko: { translation: ko } },
        lng: locale,
        interpolation: { escapeValue: false },
      }),
    ),
  saveScreenshot: ({ page, fontScale }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      if (fontScale !== 1) {
        await page.evaluate(scaleFonts, fontScale);
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
      }
      const variant = project.name.replace("screenshots-", "");
      await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
    }),
});

export { expect } from "./fixtures";
