import { searchModel } from "../support/catalog";
import { expect, test } from "../support/fixtures";

const COMPARED_NAMES = ["MT-07", "CB650R", "Z650", "SV650"];

test("a fifth model is refused, and the four survive a restart offline", async ({
  phone,
  rider,
}) => {
  await phone.launch(rider);
  await phone.pressButton("Search models");
  for (const name of COMPARED_NAMES) {
    await searchModel(phone, name);
    await phone.pressButton(`Add ${name} to Compare`);
  }

  await searchModel(phone, "Trident 660");
  await phone.pressButton("Add Trident 660 to Compare");
  await expect(phone.getText("You can compare up to 4 models. Remove one first.")).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();
  await phone.pressButton("Search models");
  await phone.pressButton("Compare 4 of 4");
  await expect(phone.getText("You’re offline. Rides still record.")).toBeVisible();
  for (const name of COMPARED_NAMES) {
    await expect(phone.page.getByLabel(`${name}, Displacement`)).toBeVisible();
  }
  await expect(phone.getText("Trident 660")).toBeHidden();
});
