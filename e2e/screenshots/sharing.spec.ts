import type { Route } from "@playwright/test";
import type { TFunction } from "i18next";

import { holdPosition, travelDistance } from "../support/location";
import type { Phone } from "../support/Phone";
import { setNextPhotos } from "../support/photos";
import { finishRide } from "../support/rides";
import { expect, test } from "../support/screenshots";
import { shareRide, uploadRideWithPhotos } from "../support/sharing";
import { createVehicle } from "../support/vehicles";

const TITLE = "북악 스카이웨이 sunrise loop";
const STORY = "Cold start, empty roads. 호수 앞 카페에서 한 잔 하고 돌아왔어요.";
const PHOTO_NAMES = ["naked-blue-sunset", "landscape-morning", "landscape-forest"];
const FAILURE = {
  status: 500,
  json: { code: "internal_error" },
  headers: { "Access-Control-Allow-Origin": "*" },
};

async function openSheet(phone: Phone, t: TFunction) {
  await phone.pressButton(t("sharing.title"));
  await expect(phone.page.getByRole("dialog", { name: t("sharing.title") })).toBeVisible();
}

async function toggleRoute(phone: Phone, t: TFunction) {
  await phone.page.getByRole("switch", { name: t("sharing.form.showRoute") }).click();
}

async function scrollToShareButton(phone: Phone, t: TFunction) {
  await phone.getButton(t("sharing.share")).scrollIntoViewIfNeeded();
}

test("sharing a ride", async ({ phone, rider, t, saveScreenshot }) => {
  const { page } = phone;
  const options = { title: TITLE, story: STORY, durationSeconds: 420, seed: 3 };
  await uploadRideWithPhotos(rider, options, PHOTO_NAMES);
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await expect(phone.getText(t("sharing.private"))).toBeVisible();
  await saveScreenshot("share-private-ride");

  const previewRoute = new Promise<Route>((resolve) => void page.route(/share\/preview/, resolve));
  await openSheet(phone, t);
  await saveScreenshot("share-preview-loading");
  await page.route(/share\/preview/, (route) => route.fulfill(FAILURE));
  await (await previewRoute).fulfill(FAILURE);
  await expect(phone.getText(t("sharing.preview.failed"))).toBeVisible();
  await scrollToShareButton(phone, t);
  await saveScreenshot("share-preview-failed");
  await page.unrouteAll();
  await phone.pressButton(t("common.retry"));
  await expect(phone.getText(t("sharing.preview.routeOff"))).toBeVisible();
  await saveScreenshot("share-route-off");

  await page.getByRole("checkbox", { name: t("sharing.form.photo", { number: 3 }) }).click();
  await toggleRoute(phone, t);
  await saveScreenshot("share-route-on");
  await phone.setOffline(true);
  await scrollToShareButton(phone, t);
  await saveScreenshot("share-offline");
  await phone.setOffline(false);

  await page.route(/\/posts$/, (route) => route.fulfill(FAILURE));
  await phone.pressButton(t("sharing.share"));
  await expect(phone.getText(t("errors.internal_error"))).toBeVisible();
  await scrollToShareButton(phone, t);
  await saveScreenshot("share-failed");
  await page.unrouteAll();
  await phone.pressButton(t("sharing.share"));
  await expect(phone.getText(t("sharing.sharedWithRoute"))).toBeVisible();
  await saveScreenshot("share-done");
  await openSheet(phone, t);
  await saveScreenshot("share-already-shared");
});

test("rides that cannot be shared in full", async ({ phone, rider, t, saveScreenshot }) => {
  await uploadRideWithPhotos(rider, { title: TITLE, durationSeconds: 60 });
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await openSheet(phone, t);
  await toggleRoute(phone, t);
  await expect(phone.getText(t("sharing.preview.tooShortTitle"))).toBeVisible();
  await scrollToShareButton(phone, t);
  await saveScreenshot("share-too-short");
  await phone.pressButton(t("common.close"));

  const uploadRoute = new Promise<Route>(
    (resolve) => void phone.page.route(`${process.env.E2E_API_URL}/photos`, resolve),
  );
  await setNextPhotos(phone, ["landscape-dusk"]);
  await phone.pressButton(t("photos.add"));
  await phone.getText(t("photos.sources.gallery")).click();
  await openSheet(phone, t);
  await expect(phone.getText(t("sharing.form.photosUploading"))).toBeVisible();
  await expect(phone.getButton(t("sharing.share"))).toBeDisabled();
  await saveScreenshot("share-photos-uploading");
  await (await uploadRoute).fulfill({ ...FAILURE, status: 422, json: { code: "photo_corrupt" } });
  await expect(phone.getText(t("sharing.form.photosRefused"))).toBeVisible();
  await saveScreenshot("share-photos-refused");
});

test("a ride that has not uploaded", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await expect(phone.getButton(t("recording.start"))).toBeVisible();
  await phone.setOffline(true);
  await holdPosition(phone);
  await phone.pressButton(t("recording.start"));
  await travelDistance(phone, 500);
  await finishRide(phone, [t("recording.finish"), t("recording.finishSheet.confirm")]);
  await openSheet(phone, t);
  await saveScreenshot("share-not-uploaded");
});

test("shared rides in the community", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  const post = { title: TITLE, body: STORY, showRoute: true };
  const plainRide = await uploadRideWithPhotos(rider, { vehicle, seed: 5 });
  const routeOnlyId = await shareRide(rider, plainRide, post);
  const tour = { vehicle, seed: 3, durationSeconds: 4800 };
  const postId = await shareRide(rider, await uploadRideWithPhotos(rider, tour, PHOTO_NAMES), post);
  await phone.launch(rider);
  await phone.openTab(t("community.title"));
  const card = phone.page.getByTestId(`post-${postId}`);
  await card.scrollIntoViewIfNeeded();
  await saveScreenshot("share-feed");
  await phone.page.getByTestId(`post-${routeOnlyId}`).scrollIntoViewIfNeeded();
  await saveScreenshot("share-feed-route-only");

  await card.getByText(TITLE).click();
  await phone.getText(t("sharing.post.routeNote")).scrollIntoViewIfNeeded();
  await saveScreenshot("share-post");
  await phone.pressButton(t("rides.detail.openMap"));
  await saveScreenshot("share-post-map");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("community.post.menu"));
  await phone.getText(t("sharing.withdraw.action")).click();
  await saveScreenshot("share-withdraw");
  await phone.pressButton(t("sharing.withdraw.confirm"));
  await expect(phone.getText(t("sharing.post.figuresNote"))).toBeVisible();
  await saveScreenshot("share-post-without-route");
});
