import { expect, test } from "./support/fixtures";

const OFFLINE_BANNER = "You’re offline. Rides still record.";

test("shows the cached account and the banner after an offline restart", async ({
  phone,
  rider,
}) => {
  await phone.launch(rider);
  await expect(phone.getText(/Jiho/)).toBeVisible();
  await phone.waitForCacheSave();

  await phone.setOffline(true);
  await phone.restart();

  await expect(phone.getText(/Jiho/)).toBeVisible();
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
});

test("shows the banner only while the server is unreachable", async ({ phone, rider }) => {
  const apiPattern = `${process.env.E2E_API_URL}/**`;
  await phone.page.route(apiPattern, (route) => route.abort());
  await phone.launch(rider);
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();

  await phone.page.unroute(apiPattern);

  await expect(phone.getText(/Jiho/)).toBeVisible();
  await expect(phone.getText(OFFLINE_BANNER)).toBeHidden();
});

test("refreshes a refused access token unnoticed", async ({ phone, rider }) => {
  await phone.launch({ ...rider, credentials: { ...rider.credentials, accessToken: "expired" } });

  await expect(phone.getText(/Jiho/)).toBeVisible();
});
