import { randomUUID } from "node:crypto";

import type { Locator } from "@playwright/test";
import { subHours } from "date-fns";

import { readData } from "@/api/client";

import { holdPosition, travelDistance } from "../support/location";
import { failRequests, finishRide, uploadRide } from "../support/rides";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";

const TITLE = "북악 스카이웨이 sunrise loop with the Sunday crew";
const STORY =
  "Cold start, empty roads. The pass was dry all the way to the lake.\n호수 앞 카페에서 한 잔.";

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

test("uploaded rides", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider, { mileageKm: 0 });
  const scooter = await createVehicle(rider, { manualBrand: "Honda", manualModel: "PCX 125" });
  const now = new Date();
  await uploadRide(rider, {
    vehicle,
    startedAt: subHours(now, 6),
    durationSeconds: 4000,
    title: TITLE,
    story: STORY,
  });
  for (const seed of [20, 31, 47, 58, 66]) {
    const startedAt = subHours(now, seed * 2);
    await uploadRide(rider, {
      vehicle: seed % 2 ? scooter : vehicle,
      startedAt,
      seed,
      durationSeconds: seed * 20,
    });
  }
  await phone.launch(rider);
  await phone.pressButton(t("rides.recent.seeAll"));
  await saveScreenshot("rides-list");
  await phone.pressButton("Yamaha MT-07");
  await saveScreenshot("rides-list-filtered");

  await phone.pressButton(new RegExp(TITLE));
  await expect(phone.getButton(t("rides.mileage.confirm"))).toBeVisible();
  await saveScreenshot("ride-mileage-question");
  await phone.pressButton(t("rides.mileage.confirm"));
  await expect(phone.getText(t("rides.mileage.added"))).toBeVisible();
  await phone.getText(/Cold start/).scrollIntoViewIfNeeded();
  await saveScreenshot("ride-detail");

  await phone.pressButton(t("rides.detail.openMap"));
  await saveScreenshot("ride-map");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("common.edit"));
  await phone.getInput(t("rides.edit.titleLabel")).fill(TITLE.repeat(2));
  await phone.pressButton(t("common.save"));
  await saveScreenshot("ride-edit");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("common.discard"));

  await phone.pressButton(t("common.more"));
  await saveScreenshot("ride-menu");
  await phone.pressButton(t("rides.detail.changeVehicle"));
  await saveScreenshot("ride-vehicle");
  await phone.page.getByRole("radio", { name: "Honda PCX 125" }).click();
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("rides.detail.delete"));
  await saveScreenshot("ride-delete");
});

test("a ride that waits and is refused", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider, { mileageKm: 0 });
  await createVehicle(rider, { manualBrand: "Honda", manualModel: "PCX 125" });
  await phone.launch(rider);
  await expect(phone.getButton(t("recording.start"))).toBeVisible();
  await phone.setOffline(true);
  await holdPosition(phone);
  await phone.pressButton(t("recording.start"));
  await travelDistance(phone, 3000);
  await finishRide(phone, [t("recording.finish"), t("recording.finishSheet.confirm")]);
  await expect(phone.getText(t("uploads.waiting"))).toBeVisible();
  await saveScreenshot("ride-summary-offline");
  await phone.pressButton(t("rides.mileage.confirm"));
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("rides.recent.seeAll"));
  await saveScreenshot("rides-list-offline");

  await failRequests(phone.page, /\/points$/, 410, "ride_deleted");
  await phone.setOffline(false);
  await phone.getText(t("uploads.refused")).click();
  await scrollToTop(phone.page.getByTestId("ride-distance"));
  await saveScreenshot("ride-refused");

  await phone.page.unrouteAll();
  await phone.pressButton(t("rides.refusal.saveAsNew"));
  await expect(phone.getText(t("uploads.uploaded"))).toBeVisible();

  await phone.pressButton(t("common.back"));
  await phone.pressButton("Honda PCX 125");
  await expect(phone.getText(t("rides.list.emptyVehicleTitle"))).toBeVisible();
  await saveScreenshot("rides-list-empty-vehicle");
});

test("rides that cannot be shown", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  const id = await uploadRide(rider, { vehicle, startedAt: new Date(), title: TITLE });
  const activeRide = {
    vehicleId: vehicle.id,
    vehicleName: vehicle.name,
    state: "paused",
    startedAt: new Date().toISOString(),
  } as const;
  await readData(
    rider.api.PUT("/rides/{id}", { params: { path: { id: randomUUID() } }, body: activeRide }),
  );
  await phone.launch(rider);
  await expect(phone.getText(t("rides.otherPhone.title"))).toBeVisible();
  await saveScreenshot("ride-on-another-phone");
  await phone.pressButton(t("recording.start"));
  await saveScreenshot("ride-on-another-phone-start");
  await phone.pressButton(t("common.cancel"));

  await phone.pressButton(t("rides.recent.seeAll"));
  await phone.setOffline(true);
  await phone.pressButton(new RegExp(TITLE));
  await saveScreenshot("ride-detail-offline");
  await readData(rider.api.DELETE("/rides/{id}", { params: { path: { id } } }));
  await phone.setOffline(false);
  await expect(phone.getText(t("rides.detail.notFoundTitle"))).toBeVisible();
  await saveScreenshot("ride-not-found");

  await phone.pressButton(t("common.goBack"));
  await expect(phone.getButton(t("rides.list.goHome"))).toBeVisible();
  await saveScreenshot("rides-list-empty");
});

test("a ride whose points are on another phone", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  const now = new Date();
  const body = {
    vehicleId: vehicle.id,
    vehicleName: vehicle.name,
    state: "finished",
    startedAt: subHours(now, 11).toISOString(),
    endedAt: now.toISOString(),
    distanceM: 1_024_600,
    movingSeconds: 36_900,
    maxSpeedKmh: 148,
  } as const;
  await readData(rider.api.PUT("/rides/{id}", { params: { path: { id: randomUUID() } }, body }));
  await phone.launch(rider);
  await phone.getText(t("uploads.waiting")).click();
  await expect(phone.getText(t("rides.detail.routePending"))).toBeVisible();
  await saveScreenshot("ride-route-pending");
});

test("a ride that loads slowly or fails", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  const id = await uploadRide(rider, { vehicle, startedAt: new Date(), title: TITLE });
  await phone.page.route(`**/rides/${id}`, () => undefined);
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await scrollToTop(phone.getButton(t("rides.mileage.decline")));
  await saveScreenshot("ride-detail-loading");

  await phone.pressButton(t("common.back"));
  await failRequests(phone.page, new RegExp(`/rides/${id}$`), 500, "internal_error");
  await phone.pressButton(new RegExp(TITLE));
  await expect(phone.getText(t("rides.detail.partialFailed"))).toBeVisible();
  await scrollToTop(phone.getButton(t("rides.mileage.decline")));
  await saveScreenshot("ride-detail-failed");
});

test("a ride list that fails", async ({ phone, rider, t, saveScreenshot }) => {
  await failRequests(phone.page, /\/rides(\?|$)/, 500, "internal_error");
  await phone.launch(rider);
  await phone.getButton(t("common.retry")).scrollIntoViewIfNeeded();
  await expect(phone.getText(t("rides.list.loadFailed"))).toBeVisible();
  await saveScreenshot("rides-list-failed");
});
