import { expect, type Locator } from "@playwright/test";

import type { Phone } from "./Phone";

export function getModelRows(phone: Phone): Locator {
  return phone.page.getByTestId("model-row").filter({ visible: true });
}

/** Types into Catalogue Search, and waits until `expectedName` is listed. */
export async function searchModel(phone: Phone, text: string, expectedName = text): Promise<void> {
  await phone.page.getByRole("searchbox").last().fill(text);
  await expect(phone.getText(expectedName)).toBeVisible();
}
