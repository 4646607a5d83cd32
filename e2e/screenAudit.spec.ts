import { expect, test } from "@playwright/test";

import { auditScreen } from "./support/screenAudit";

const DEFECTS = {
  "aria-command-name": '<div role="button" style="height: 48px"></div>',
  "color-contrast": '<p style="color: #ccc">Distance</p>',
  "focus-order-semantics": '<div tabindex="0">Start ride</div>',
  "touch-target": '<div role="button" style="height: 20px">Save</div>',
  "raw-text": "<p>garage.emptyTitle</p>",
};

for (const [rule, html] of Object.entries(DEFECTS)) {
  test(`the screenshots' audit reports ${rule}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditScreen(page)).toEqual([expect.stringContaining(rule)]);
  });
}
