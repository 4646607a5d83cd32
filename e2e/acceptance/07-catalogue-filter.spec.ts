import { getModelRows } from "../support/catalog";
import { expect, test } from "../support/fixtures";

const ROW_TEXT =
  /^.+\n(?<brand>.+)\s·\s(?<displacementCc>[\d,]+)\scc\s·\s\d{4}\n₩(?<priceKrw>[\d,]+)/;

function parseDigits(text = ""): number {
  return Number(text.replaceAll(",", ""));
}

test("every result matches the brand, displacement and budget, and has a price", async ({
  phone,
  rider,
}) => {
  await phone.launch(rider);
  await phone.pressButton("Search models");

  await phone.pressButton("Filters");
  await phone.pressButton("Kawasaki");
  await phone.getInput("Max. price").fill("1,500만");
  await expect(phone.getText("15 million won")).toBeVisible();
  await phone.getInput("Min. cc").fill("500");
  await phone.getInput("Max. cc").fill("1,000");
  await phone.pressButton(/^Show .*models?$/);

  await expect(phone.getText("3 models")).toBeVisible();
  await expect(getModelRows(phone)).toHaveCount(3);
  for (const text of await getModelRows(phone).allInnerTexts()) {
    const model = ROW_TEXT.exec(text)?.groups;
    expect(model?.brand, text).toBe("Kawasaki");
    expect(parseDigits(model?.displacementCc)).toBeGreaterThanOrEqual(500);
    expect(parseDigits(model?.displacementCc)).toBeLessThanOrEqual(1000);
    expect(parseDigits(model?.priceKrw)).toBeLessThanOrEqual(15_000_000);
  }

  await phone.pressButton("Remove Up to ₩15,000,000");
  await expect(phone.getText("No price listed")).toBeVisible();
});
