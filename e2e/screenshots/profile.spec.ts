import { createPhoneNumber, waitForCode } from "../support/messages";
import { setNextPhotos } from "../support/photos";
import { createRider } from "../support/riders";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";
import { holdPosition, travelDistance } from "../support/location";
import { failRequests, finishRide } from "../support/rides";

test("My and its forms", async ({ phone, t, saveScreenshot }) => {
  const rider = await createRider("강원도고갯길을달리는라이더");
  await createVehicle(rider);
  await phone.launch(rider);
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("profile.edit.title"));
  await setNextPhotos(phone, ["sport-red-dusk"]);
  await phone.pressButton(t("profile.edit.addPhoto"));
  await phone.getText(t("photos.sources.gallery")).click();
  await expect(phone.getButton(t("profile.edit.changePhoto"))).toBeVisible();
  await phone.getText(t("profile.edit.noRegion")).click();
  await phone.getText(t("common.regions.gyeonggi")).click();
  await saveScreenshot("profile-edit");
  await phone.pressButton(t("common.save"));
  await expect(phone.getText(t("profile.edit.saved"))).toBeVisible();
  await expect(phone.getText(t("profile.edit.saved"))).toBeHidden();
  await saveScreenshot("profile-my");

  await phone.getText(t("auth.changePassword")).click();
  await phone.pressButton(t("common.save"));
  await saveScreenshot("profile-password-errors");
  await phone.pressButton(t("common.back"));

  await phone.getText(t("profile.deletion.title")).click();
  await saveScreenshot("profile-deletion");
  await phone.getInput(t("auth.password")).fill("incorrect");
  await phone.pressButton(t("profile.deletion.submit"));
  await saveScreenshot("profile-deletion-question");
  await phone.pressButton(t("profile.deletion.confirm"));
  await expect(phone.getText(t("profile.errors.incorrect_password"))).toBeVisible();
  await saveScreenshot("profile-deletion-refused");
  await phone.pressButton(t("common.back"));
  await saveScreenshot("profile-my-end");
  await phone.getText(t("profile.signOut.action")).click();
  await saveScreenshot("profile-sign-out");
  await phone.pressButton(t("common.cancel"));

  await phone.pressButton(t("common.back"));
  await saveScreenshot("profile-home");
  await phone.setOffline(true);
  await phone.pressButton(t("recording.start"));
  await phone.pressButton(t("recording.minimize"));
  await phone.pressButton(t("profile.open"));
  await phone.getText(t("profile.signOut.action")).click();
  await saveScreenshot("profile-sign-out-warning");
  await phone.pressButton(t("common.cancel"));
  await phone.getText(t("profile.deletion.title")).click();
  await saveScreenshot("profile-deletion-active-ride");
});

test("signing out before a ride has uploaded", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await expect(phone.getButton(t("recording.start"))).toBeVisible();
  await phone.setOffline(true);
  await holdPosition(phone);
  await phone.pressButton(t("recording.start"));
  await travelDistance(phone, 500);
  await finishRide(phone, [t("recording.finish"), t("recording.finishSheet.confirm")]);
  await expect(phone.getButton(t("sharing.title"))).toBeVisible();
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("profile.open"));
  await phone.getText(t("profile.signOut.action")).click();
  await expect(phone.getText(t("profile.signOut.pendingUploads"))).toBeVisible();
  await saveScreenshot("profile-sign-out-pending-uploads");
});

test("a profile that fails to load", async ({ phone, page, rider, t, saveScreenshot }) => {
  await failRequests(page, /\/me$/, 500, "internal_error");
  await phone.launch(rider);
  await phone.pressButton(t("profile.open"));
  await expect(phone.getText(t("profile.loadFailed"))).toBeVisible();
  await saveScreenshot("profile-failed");
});

test("a guest's My", async ({ phone, t, saveScreenshot }) => {
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await phone.pressButton(t("profile.open"));
  await saveScreenshot("profile-guest");
  await phone.getText(t("profile.privacy.title")).click();
  await saveScreenshot("profile-privacy");
  await phone.pressButton(t("common.back"));
  await phone.getText(t("profile.language.title")).click();
  await saveScreenshot("profile-language");
});

test("deleting a phone account", async ({ phone, t, saveScreenshot }) => {
  const phoneNumber = createPhoneNumber();
  await phone.launch();
  await phone.openTab(t("auth.phone"));
  await phone.getInput(t("auth.phoneNumber")).fill(phoneNumber.typed);
  await phone.pressButton(t("auth.sendCode"));
  await phone.getInput(t("auth.code")).fill(await waitForCode(phoneNumber.e164));
  await phone.getInput(t("auth.nickname")).fill("코너장인");
  await phone.page.getByRole("checkbox").click();
  await phone.pressButton(t("auth.createAccount"));
  await phone.pressButton(t("profile.open"));
  await phone.getText(t("profile.deletion.title")).click();
  await saveScreenshot("profile-deletion-phone");

  // The sign-in code has just used up the resend interval.
  await phone.page.route("**/me/deletion/code", (route) =>
    route.fulfill({ status: 204, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  await phone.pressButton(t("auth.sendCode"));
  await phone.getButton(t("profile.deletion.submit")).scrollIntoViewIfNeeded();
  await saveScreenshot("profile-deletion-code");
});

test("the public pages", async ({ page, locale, rider, saveScreenshot }) => {
  const openPage = (path: string, step = "email") =>
    page.goto(`${process.env.E2E_API_URL}/${path}?language=${locale?.slice(0, 2)}&step=${step}`);

  async function submitPassword(password: string) {
    await page.locator("[name=email]").fill(rider.email);
    await page.locator("[name=password]").fill(password);
    await page.getByRole("checkbox").last().check();
    await page.getByRole("button").click();
  }

  for (const path of ["terms", "privacy", "account-deletion"]) {
    await openPage(path);
    await saveScreenshot(`page-${path}`);
  }
  await submitPassword("incorrect");
  await saveScreenshot("page-account-deletion-refused");
  await submitPassword(rider.password);
  await saveScreenshot("page-account-deletion-done");

  await openPage("account-deletion", "phone");
  await page.locator("[name=phone_number]").fill(createPhoneNumber().typed);
  await page.getByRole("button").click();
  await saveScreenshot("page-account-deletion-code");
});
