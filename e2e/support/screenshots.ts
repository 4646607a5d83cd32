import { createInstance, type TFunction } from "i18next";
import type { TextProps } from "react-native";

import { en } from "@/locales/en";
import { ko } from "@/locales/ko";

import { expect, test as base } from "./fixtures";
import { auditScreen } from "./screenAudit";

const ANIMATION_SETTLE_MS = 500;

export interface ScreenshotOptions {
  fontScale: number;
}

interface ScreenshotFixtures {
  /** Translates into the project's language, so that one script serves both. */
  t: TFunction;
  /** Writes build/screenshots/<language>-<width>/<name>.png, and audits the screen. */
  saveScreenshot(name: string): Promise<void>;
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier"> | null;
}

/** Runs in the page. A browser has no system text size, so this scales each text as a phone would. */
function scaleFonts(fontScale: number): void {
  // react-native-web drops the props that limit scaling, so they are read from React's tree.
  function getScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = Array.from(
    document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span"),
  ).filter((element) => !element.dataset.isScaled);
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = getScale(element);
    element.dataset.isScaled = "true";
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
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
      expect.soft(await auditScreen(page), `Audit of ${name}`).toEqual([]);
    }),
});

export { expect } from "./fixtures";
