import { expect, test } from "../support/fixtures";

test("a new rider's empty garage shows one Owned card after a manual entry", async ({
  phone,
  rider,
}) => {
  await phone.launch(rider);
  await phone.openTab("Garage");
  await expect(phone.getText("Your garage is empty")).toBeVisible();

  await phone.pressButton("Add a bike");
  await phone.pressButton(/^Enter by hand/);
  await phone.getInput("Brand").fill("Daelim");
  await phone.getInput("Model").fill("Daystar 250");
  await phone.pressButton("Add to garage");

  await expect(phone.page.getByRole("button", { name: "Daelim Daystar 250, 0 km" })).toHaveCount(1);
  await expect(phone.getText("Your garage is empty")).toBeHidden();
});
