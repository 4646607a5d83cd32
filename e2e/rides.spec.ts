import { randomUUID } from "node:crypto";

import { readData } from "@/api/client";

import { expect, test } from "./support/fixtures";
import { holdPosition, travelDistance } from "./support/location";
import { signInRider } from "./support/riders";
import { finishRide, listServerRides } from "./support/rides";
import { createVehicle } from "./support/vehicles";

test("a newcomer's offline ride survives a restart and reaches a second phone", async ({
  phone,
  secondPhone,
}) => {
  const [email, password] = [`${randomUUID()}@example.com`, "correct horse"];

  await test.step("create an account and add a bike", async () => {
    await phone.launch();
    await phone.pressButton("Create account");
    await phone.getInput("E-mail").fill(email);
    await phone.getInput("Password").fill(password);
    await phone.getInput("Nickname").fill("Jiho");
    await phone.page.getByRole("checkbox").click();
    await phone.pressButton("Create account");
    await phone.pressButton("Add a bike");
    await phone.pressButton(/^Enter by hand/);
    await phone.getInput("Brand").fill("Yamaha");
    await phone.getInput("Model").fill("MT-07");
    await phone.pressButton("Add to garage");
    await expect(phone.getButton("Start ride")).toBeVisible();
  });

  await test.step("record offline, with a restart halfway", async () => {
    await phone.setOffline(true);
    await holdPosition(phone);
    await phone.pressButton("Start ride");
    await travelDistance(phone, 1000);
    await phone.restart();
    await phone.pressButton(/Return to your ride/);
    await travelDistance(phone, 1000);
    await finishRide(phone);
    await expect(phone.page.getByTestId("ride-distance")).toHaveText("2.0 km");
  });

  await test.step("confirm the mileage and write a title offline", async () => {
    await phone.pressButton("Add to odometer");
    await phone.pressButton("Write the story of this ride");
    await phone.getInput("Title").fill("첫 라이딩");
    await phone.pressButton("Save");
    await expect(phone.getText("첫 라이딩")).toBeVisible();
  });

  await test.step("upload, and open the ride offline after a restart", async () => {
    await phone.setOffline(false);
    await expect(phone.getText("Uploaded")).toBeVisible();
    await phone.setOffline(true);
    await phone.restart();
    await phone.pressButton(/첫 라이딩/);
    await expect(phone.page.getByRole("img", { name: /Speed over the ride/ })).toBeVisible();
  });

  await test.step("find it on a second phone", async () => {
    await secondPhone.launch(await signInRider(email, password));
    await expect(secondPhone.getText("2 km")).toBeVisible();
    await secondPhone.pressButton(/첫 라이딩/);
    await expect(secondPhone.page.getByTestId("ride-distance")).toHaveText("2.0 km");
    await expect(secondPhone.page.getByRole("img", { name: "Route map" })).toBeVisible();
  });
});

test("a ride ended from a second phone keeps what the first one recorded", async ({
  phone,
  secondPhone,
  rider,
}) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await holdPosition(phone);
  await phone.pressButton("Start ride");
  const getActiveRide = async () => (await readData(rider.api.GET("/rides/active"))).ride;
  await expect.poll(getActiveRide).not.toBeNull();
  await travelDistance(phone, 600);

  await secondPhone.launch(rider);
  await expect(secondPhone.getText("A ride is active on another phone")).toBeVisible();
  await secondPhone.pressButton("Start ride");
  await secondPhone.pressButton("End it and start");
  await expect(secondPhone.getButton("Pause")).toBeVisible();
  await expect.poll(() => listServerRides(rider)).toHaveLength(1);
  await finishRide(phone);

  await expect(phone.getText("Uploaded")).toBeVisible();
  expect(await listServerRides(rider)).toMatchObject([{ distanceM: expect.closeTo(600, -2) }]);
});
