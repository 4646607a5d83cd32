import { expect, test } from "../support/fixtures";
import { setLocation } from "../support/location";
import { createVehicle } from "../support/vehicles";

test("denied location explains itself, links to Settings and creates no ride", async ({
  phone,
  rider,
}) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await setLocation(phone, { access: "denied" });

  await phone.pressButton("Start ride");
  await expect(phone.getText("Allow location to record")).toBeVisible();
  await phone.pressButton("Open Settings");
  expect(await phone.getDeviceState("settings")).toEqual({ openCount: 1 });

  await setLocation(phone, { access: "granted" });
  await expect(phone.getText("Ready to ride")).toBeVisible();
  await phone.restart();
  await expect(phone.getButton("Start ride")).toBeVisible();
  await expect(phone.getButton("Return to your ride")).toBeHidden();
});
