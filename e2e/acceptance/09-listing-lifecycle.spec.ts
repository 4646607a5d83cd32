import { expect, test } from "../support/fixtures";
import { listOwnListings } from "../support/listings";
import { addGalleryPhotos } from "../support/photos";

test("a listing at price 0 is refused; fixed, it is saved, edited and deleted", async ({
  phone,
  rider,
}) => {
  const card = phone.getButton(/^Honda Dream 50/);
  await phone.launch(rider);
  await phone.openTab("Market");
  await phone.pressButton("Sell a bike");
  await addGalleryPhotos(phone, ["classic-red-forest"]);
  await expect(phone.getText("1 / 10")).toBeVisible();
  await phone.getInput("Brand").fill("혼다");
  await phone.getInput("Model").fill("Dream 50");
  await phone.getInput("Year").fill("1998");
  await phone.getInput("Mileage").fill("12000");
  await phone.getInput("Asking price").fill("0");
  await phone.pressButton(/^Region/);
  await phone.page.getByRole("radio", { name: "Busan" }).click();
  await phone.pressButton("No accidents");

  await phone.pressButton("Publish listing");
  await expect(phone.getText("Enter a price from ₩1 to ₩1,000,000,000.")).toBeVisible();
  expect(await listOwnListings(rider)).toEqual([]);

  await phone.getInput("Asking price").fill("850만");
  await expect(phone.getText("8.5 million won")).toBeVisible();
  await phone.pressButton("Publish listing");
  await expect(phone.getText("The app does not handle payment or transactions.")).toBeVisible();
  await phone.pressButton("Back");
  await expect(card).toContainText("₩8,500,000");

  await card.click();
  await phone.pressButton("Edit");
  await phone.getInput("Asking price").fill("7,900,000");
  await phone.pressButton("Save");
  await expect(phone.getText("₩7,900,000")).toBeVisible();
  await phone.pressButton("Back");
  await expect(card).toContainText("₩7,900,000");

  await card.click();
  await phone.pressButton("Delete");
  await expect(phone.getText("Delete this listing?")).toBeVisible();
  await phone.pressButton("Delete");
  await expect(phone.getButton("Search listings")).toBeVisible();
  await expect(card).toHaveCount(0);
  expect(await listOwnListings(rider)).toEqual([]);
});
