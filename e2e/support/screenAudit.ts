import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

// The axe rules that also hold on a phone. Those about landmarks, headings and the keyboard do not.
const ACCESSIBILITY_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-tab-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  // A pressable without a role.
  "focus-order-semantics",
  "image-alt",
  "label",
  "link-name",
  // VoiceOver cannot reach a control inside an accessible parent.
  "nested-interactive",
  "role-img-alt",
];

const MIN_TOUCH_TARGET_SIZE = 44;

// A translation key, an error code, an unfilled variable, or a missing value.
const RAW_TEXT_PATTERN =
  /\b[a-z]+(?:\.[a-z]+)*\.[a-z]+[A-Z]\w*|\b[a-z]+(?:_[a-z]+)+\b(?![@.])|\{\{|\b(?:undefined|null|NaN)\b/g;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: ACCESSIBILITY_RULES, resultTypes: ["violations"] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ""} ${html}`),
  );
}

async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = page.locator(
    ":is([role=button], [role=tab], [role=radio], [role=checkbox], [role=link]):visible",
  );
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
      name: ariaLabel ?? innerText,
      width: offsetWidth,
      height: offsetHeight,
    })),
  );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_SIZE)
    .map(({ name, width, height }) => `touch-target: "${name}" is ${width} x ${height}`);
}

async function findRawTexts(page: Page): Promise<string[]> {
  const text = await page.locator("body").innerText();
  return Array.from(text.matchAll(RAW_TEXT_PATTERN), ([match]) => `raw-text: ${match}`);
}

/** Returns the defects of the current screen that a screenshot does not show, or shows poorly. */
export async function auditScreen(page: Page): Promise<string[]> {
  return [
    ...(await findAccessibilityViolations(page)),
    ...(await findSmallTouchTargets(page)),
    ...(await findRawTexts(page)),
  ];
}
