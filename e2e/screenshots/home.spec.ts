import { randomUUID } from "node:crypto";

import { readData } from "@/api/client";

import { holdPosition, setLocation, travelDistance } from "../support/location";
import { createRider, signInRider } from "../support/riders";
import { failRequests } from "../support/rides";
import { expect, test } from "../support/screenshots";

const LONG_NICKNAME = "한계령 넘어 동해까지 달리는 라이더";
const MIN_TOUR_DISTANCE_M = 40_000;

test("Home of a rider with data", async ({ phone, page, t, saveScreenshot }) => {
  await phone.launch(await signInRider("minjun@example.com", "hairpin-demo"));
  await expect(phone.getButton(t("recording.start"))).toBeVisible();
  await expect(phone.getButton(t("community.saved.seeAll"))).toBeVisible();
  await page.waitForLoadState("networkidle");
  await saveScreenshot("home");

  await phone.setOffline(true);
  await expect(phone.getText(t("common.offlineBanner"))).toBeVisible();
  await saveScreenshot("home-offline");
});

test("a tour opened from Home", async ({ phone, page, t, saveScreenshot }) => {
  const rider = await signInRider("minjun@example.com", "hairpin-demo");
  const { items: rides } = await readData(rider.api.GET("/rides"));
  const tour = rides.find(({ title, distanceM }) => title && distanceM > MIN_TOUR_DISTANCE_M);
  await phone.launch(rider);
  await phone.pressButton(t("rides.recent.seeAll"));
  await page
    .getByRole("button", { name: tour?.title ?? "" })
    .last()
    .click();
  await expect(phone.getText(t("rides.detail.speed"))).toBeVisible();
  await saveScreenshot("home-tour");
});

test("a ride started from Home", async ({ phone, page, rider, t, saveScreenshot }) => {
  const models = await readData(rider.api.GET("/models", { params: { query: { q: "MT-07" } } }));
  const body = { id: randomUUID(), kind: "owned", modelId: models.items[0]?.id } as const;
  await readData(rider.api.POST("/vehicles", { body }));
  await phone.launch(rider);
  await holdPosition(phone);
  await phone.pressButton(t("recording.start"));
  await expect(phone.getButton(t("recording.pause"))).toBeVisible();
  await travelDistance(phone, 4000);
  await setLocation(phone, { stopAtM: null, playbackRate: 3 });
  await expect(page.getByTestId("live-speed")).toContainText(/[3-9]\d/);
  await saveScreenshot("home-live-ride");
});

test("Home of a new rider with a long nickname", async ({ phone, t, saveScreenshot }) => {
  await phone.launch(await createRider(LONG_NICKNAME));
  await expect(phone.getText(t("garage.start.emptyTitle"))).toBeVisible();
  await saveScreenshot("home-new-rider");
});

test("Home of a guest", async ({ phone, t, saveScreenshot }) => {
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await expect(phone.getText(t("garage.start.guestTitle"))).toBeVisible();
  await saveScreenshot("home-guest");
});

test("Home while it loads", async ({ phone, page, rider, t, saveScreenshot }) => {
  // A request that is never answered keeps its query pending.
  await page.route(`${process.env.E2E_API_URL}/**`, () => undefined);
  await phone.launch(rider);
  await expect(page.getByRole("tab", { name: t("home.tab") })).toBeVisible();
  await saveScreenshot("home-loading");
});

test("Home when the server fails", async ({ phone, page, rider, t, saveScreenshot }) => {
  await failRequests(page, /\/(rides|statistics|vehicles)(\?|$)/, 500, "internal_error");
  await phone.launch(rider);
  await expect(phone.getText(t("statistics.loadFailed"))).toBeVisible();
  await saveScreenshot("home-failed");
});

test("a launch that fails", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await expect(phone.getText(t("garage.start.emptyTitle"))).toBeVisible();
  await phone.setDeviceState("storage", { isFull: true });
  await phone.restart();
  await expect(phone.getText(t("common.crashTitle"))).toBeVisible();
  await saveScreenshot("crash");

  await phone.setDeviceState("storage", { isFull: false });
  await phone.pressButton(t("common.retry"));
  await expect(phone.getText(t("garage.start.emptyTitle"))).toBeVisible();
});
