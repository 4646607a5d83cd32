import { holdPosition, setLocation, travelDistance } from "../support/location";
import {
  dragHandle,
  failRequests,
  finishRide,
  selectRideAction,
  uploadRide,
} from "../support/rides";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";

const NOW = new Date("2026-11-19T09:00Z");
const DAY_MS = 86_400_000;
const TITLE = "북악 스카이웨이 sunrise loop";

test("statistics", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  const scooter = await createVehicle(rider, { manualBrand: "Honda", manualModel: "PCX 125" });
  for (const [index, dayCount] of [0.3, 2, 4, 11, 16, 75, 170, 420].entries()) {
    await uploadRide(rider, {
      vehicle: index % 3 === 1 ? scooter : vehicle,
      startedAt: new Date(NOW.getTime() - dayCount * DAY_MS),
      durationSeconds: 300 + ((index * 370) % 900),
      seed: 7919 * (index + 1),
    });
  }
  const openKind = (kind: "week" | "month" | "year" | "all") =>
    phone.openTab(t(`statistics.kinds.${kind}`));
  const map = phone.page.getByTestId("statistics-map");
  const monthCard = phone.getButton(new RegExp(`^${t("statistics.title")},`));
  await phone.page.clock.setSystemTime(NOW);
  await phone.launch(rider);
  await monthCard.scrollIntoViewIfNeeded();
  await saveScreenshot("statistics-home");
  await monthCard.click();

  for (const kind of ["week", "year", "all", "month"] as const) {
    await openKind(kind);
    await expect(map).toBeAttached();
    await saveScreenshot(`statistics-${kind}`);
  }
  await map.scrollIntoViewIfNeeded();
  await saveScreenshot("statistics-routes");
  await phone.pressButton(t("rides.detail.openMap"));
  await saveScreenshot("statistics-map");
  await phone.pressButton(t("common.close"));

  await phone.pressButton(t("statistics.previous.month"));
  await expect(phone.getText(t("statistics.empty.pastTitle"))).toBeVisible();
  await saveScreenshot("statistics-empty");

  await phone.setOffline(true);
  await phone.pressButton(t("statistics.previous.month"));
  await saveScreenshot("statistics-offline");

  await phone.page.route(/\/statistics\?/, () => undefined);
  await phone.setOffline(false);
  await phone.pressButton(t("statistics.previous.month"));
  await saveScreenshot("statistics-loading");

  await failRequests(phone.page, /\/statistics\?/, 500, "internal_error");
  await phone.pressButton(t("statistics.previous.month"));
  await expect(phone.getText(t("statistics.loadFailed"))).toBeVisible();
  await saveScreenshot("statistics-failed");
});

test("statistics of a new rider", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await phone.pressButton(new RegExp(`^${t("statistics.title")},`));
  await expect(phone.getText(t("statistics.empty.currentTitle"))).toBeVisible();
  await saveScreenshot("statistics-new-rider");
});

test("a ride without a route", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider, {
    manualBrand: "Harley-Davidson",
    manualModel: "CVO Road Glide Limited Anniversary Edition",
  });
  await phone.launch(rider);
  await setLocation(phone, { signal: "tunnel" });
  await phone.pressButton(t("recording.start"));
  await finishRide(phone, [t("recording.finish"), t("recording.finishSheet.save")]);
  await expect(phone.getText(t("uploads.uploaded"))).toBeVisible();
  await saveScreenshot("ride-no-route");

  await selectRideAction(phone, t("rides.crop.title"), t("common.more"));
  await expect(phone.getText(t("rides.crop.noRoute.title"))).toBeVisible();
  await saveScreenshot("crop-nothing");
});

test("crop and export", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  await uploadRide(rider, { vehicle, startedAt: NOW, durationSeconds: 1900, title: TITLE });
  const selectAction = (label: string) => selectRideAction(phone, label, t("common.more"));
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await expect(phone.getText(t("rides.detail.speed"))).toBeVisible();

  await phone.setOffline(true);
  await selectAction(t("rides.crop.title"));
  await saveScreenshot("crop-offline");
  await phone.page.route(/\/points\?/, () => undefined);
  await phone.setOffline(false);
  await saveScreenshot("crop-loading");
  await phone.pressButton(t("common.back"));
  await failRequests(phone.page, /\/points\?/, 500, "internal_error");
  await selectAction(t("rides.crop.title"));
  await expect(phone.getText(t("rides.detail.loadFailed"))).toBeVisible();
  await saveScreenshot("crop-load-failed");
  await phone.page.unrouteAll();
  await phone.pressButton(t("common.retry"));
  await dragHandle(phone, t("rides.crop.last.label"), -70);
  await dragHandle(phone, t("rides.crop.first.label"), 30);
  await saveScreenshot("crop");

  await failRequests(phone.page, /\/crop$/, 503, "database_unavailable");
  await phone.pressButton(t("rides.crop.save"));
  await saveScreenshot("crop-failed");
  await phone.page.unrouteAll();
  await phone.pressButton(t("rides.crop.save"));
  await expect(phone.getText(t("rides.crop.tag"))).toBeVisible();
  await saveScreenshot("crop-saved");
  await selectAction(t("rides.crop.edit"));
  await expect(phone.getButton(t("rides.crop.restore"))).toBeVisible();
  await saveScreenshot("crop-restore");

  await phone.restart();
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("exports.title"));
  await saveScreenshot("export");
  await failRequests(phone.page, /\/exports\/account$/, 429, "rate_limited");
  await phone.pressButton(t("exports.download"));
  await expect(phone.page.getByRole("alert")).toBeVisible();
  await saveScreenshot("export-failed");
  await phone.page.unrouteAll();
  await phone.pressButton(t("exports.download"));
  await expect(phone.getText(t("exports.opened"))).toBeVisible();
  await saveScreenshot("export-opened");

  await phone.setOffline(true);
  await phone.restart();
  await holdPosition(phone);
  await phone.pressButton(t("recording.start"));
  await travelDistance(phone, 300);
  await finishRide(phone, [t("recording.finish"), t("recording.finishSheet.confirm")]);
  await selectAction(t("rides.crop.title"));
  await saveScreenshot("crop-not-uploaded");
  await phone.restart();
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("exports.title"));
  await saveScreenshot("export-offline");
});
