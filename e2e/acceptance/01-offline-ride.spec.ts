import { expect, test } from "../support/fixtures";
import { holdPosition, travelDistance } from "../support/location";
import { finishRide, listServerRides } from "../support/rides";
import { createVehicle } from "../support/vehicles";

test("a 500 m walk recorded offline shows 0.5 km and uploads once online", async ({
  phone,
  rider,
}) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await expect(phone.getButton("Start ride")).toBeVisible();
  await phone.setOffline(true);

  await holdPosition(phone);
  await phone.pressButton("Start ride");
  await travelDistance(phone, 500, "walk");
  await finishRide(phone);

  await expect(phone.page.getByTestId("ride-distance")).toHaveText("0.5 km");
  await expect(phone.getText("Waiting to upload")).toBeVisible();
  expect(await listServerRides(rider)).toEqual([]);

  await phone.setOffline(false);

  await expect(phone.getText("Uploaded")).toBeVisible();
  expect(await listServerRides(rider)).toMatchObject([
    { isUploadComplete: true, distanceM: expect.closeTo(500, -2) },
  ]);
});
