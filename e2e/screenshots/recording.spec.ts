import { holdPosition, setLocation, skipDistance, travelDistance } from "../support/location";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";

test("recording", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await holdPosition(phone);
  await setLocation(phone, { access: "denied" });
  await phone.pressButton(t("recording.start"));
  for (const access of ["denied", "approximate", "off"] as const) {
    await setLocation(phone, { access });
    await expect(phone.getText(t(`recording.access.${access}.title`))).toBeVisible();
    await saveScreenshot(`ride-location-${access}`);
  }
  await setLocation(phone, { access: "granted", signal: "tunnel" });
  await expect(phone.getText(t("recording.ready.title"))).toBeVisible();
  await saveScreenshot("ride-ready");

  await phone.pressButton(t("recording.start"));
  await expect(phone.getButton(t("recording.pause"))).toBeVisible();
  await saveScreenshot("ride-searching");
  await phone.pressButton(t("recording.finish"));
  await saveScreenshot("ride-discard-prompt");
  await phone.pressButton(t("recording.finishSheet.cancel"));

  await setLocation(phone, { signal: "good" });
  await travelDistance(phone, 900);
  await phone.pressButton(t("recording.pause"));
  await expect(phone.getButton(t("recording.resume"))).toBeVisible();
  await saveScreenshot("ride-paused");
  await skipDistance(phone, 150);
  await phone.pressButton(t("recording.resume"));
  await travelDistance(phone, 600);
  await setLocation(phone, { stopAtM: null, playbackRate: 3 });
  await expect(phone.page.getByTestId("live-speed")).toContainText(/[3-9]\d/);
  await saveScreenshot("ride-recording");
  await phone.pressButton(t("recording.finish"));
  await saveScreenshot("ride-finish-prompt");
  await phone.pressButton(t("recording.finishSheet.cancel"));
  await phone.pressButton(t("recording.minimize"));
  await saveScreenshot("ride-bar");

  await setLocation(phone, { stopsOnRestart: true, signal: "weak" });
  await phone.restart();
  await phone.pressButton(t("recording.returnToRide"));
  await expect(phone.getText(t("recording.gps.weak"))).toBeVisible();
  await saveScreenshot("ride-gap");
});

test("session that ends during a ride", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await phone.pressButton(t("recording.start"));
  await expect(phone.getButton(t("recording.pause"))).toBeVisible();

  // Offline, no upload can find the session ended and leave the screen before the pause.
  await phone.setOffline(true);
  await phone.pressButton(t("recording.pause"));
  await rider.api.POST("/auth/logout", { body: rider.credentials });
  await phone.setOffline(false);
  await expect(phone.getText(t("auth.sessionExpired"))).toBeVisible();
  await saveScreenshot("ride-session-ended");

  await phone.pressButton(t("recording.returnToRide"));
  await expect(phone.getButton(t("recording.resume"))).toBeVisible();
});

test("the ride screen without a bike", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await expect(phone.getText(t("garage.start.emptyTitle"))).toBeVisible();
  await phone.setDeviceState("links", { url: "hairpin://ride" });
  await expect(phone.getText(t("recording.ready.noVehicleTitle"))).toBeVisible();
  await saveScreenshot("ride-ready-no-vehicle");
});

test("faults during a ride", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await holdPosition(phone);
  await phone.pressButton(t("recording.start"));
  await travelDistance(phone, 600);

  await phone.setDeviceState("storage", { isFull: true });
  await expect(phone.getText(t("recording.writeError.title"))).toBeVisible();
  await saveScreenshot("ride-write-failed");
  await phone.pressButton(t("recording.minimize"));
  await saveScreenshot("ride-write-failed-bar");
  await phone.pressButton(t("recording.returnToRide"));
  await phone.pressButton(t("recording.pause"));
  await expect(phone.getText(t("recording.failures.change"))).toBeVisible();
  await saveScreenshot("ride-pause-failed");

  await phone.setDeviceState("storage", { isFull: false });
  await expect(phone.page.getByText(t("recording.writeError.title"))).toHaveCount(0);
  await phone.restart();
  await phone.pressButton(t("recording.returnToRide"));
  await setLocation(phone, { access: "denied" });
  await expect(phone.getButton(t("recording.resume"))).toBeVisible();
  await saveScreenshot("ride-location-lost");
  await expect(phone.getButton(t("recording.access.openSettings"))).toBeInViewport();
});
