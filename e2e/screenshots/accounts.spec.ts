import { createPhoneNumber, waitForCode } from "../support/messages";
import { failRequests } from "../support/rides";
import { expect, test } from "../support/screenshots";

test("sign-in and sign-up", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch();
  await expect(phone.getButton(t("auth.signIn"))).toBeVisible();
  await saveScreenshot("auth-sign-in");

  await phone.getInput(t("auth.email")).fill(rider.email);
  await phone.getInput(t("auth.password")).fill("incorrect");
  await phone.pressButton(t("auth.signIn"));
  await expect(phone.getText(t("errors.invalid_credentials"))).toBeVisible();
  await saveScreenshot("auth-sign-in-refused");

  await phone.getInput(t("auth.email")).clear();
  await phone.pressButton(t("auth.createAccount"));
  await saveScreenshot("auth-sign-up");
  await phone.getInput(t("auth.password")).fill("short");
  await phone.pressButton(t("auth.createAccount"));
  await saveScreenshot("auth-sign-up-errors");

  await phone.pressButton(t("auth.readTerms"));
  await saveScreenshot("auth-terms");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("common.back"));
  await saveScreenshot("auth-sign-up-discard");
});

test("phone sign-in", async ({ phone, t, saveScreenshot }) => {
  const phoneNumber = createPhoneNumber();
  await phone.launch();
  await phone.openTab(t("auth.phone"));
  await saveScreenshot("auth-phone-number");

  await phone.getInput(t("auth.phoneNumber")).fill(phoneNumber.typed);
  await phone.pressButton(t("auth.sendCode"));
  const code = await waitForCode(phoneNumber.e164);
  await saveScreenshot("auth-phone-code");

  await phone.getInput(t("auth.code")).fill(code === "000000" ? "111111" : "000000");
  await expect(phone.getText(t("auth.fieldErrors.incorrect_code"))).toBeVisible();
  await saveScreenshot("auth-phone-code-refused");

  await phone.getInput(t("auth.code")).fill(code);
  await expect(phone.getInput(t("auth.nickname"))).toBeVisible();
  await saveScreenshot("auth-phone-profile");
});

test("password reset", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch();
  await phone.pressButton(t("auth.forgotPassword"));
  await saveScreenshot("auth-reset-email");

  await phone.getInput(t("auth.email")).fill(rider.email);
  await phone.pressButton(t("auth.sendCode"));
  await phone.getInput(t("auth.code")).fill(await waitForCode(rider.email));
  await saveScreenshot("auth-reset-code");
});

test("ended session, then offline", async ({ phone, rider, t, saveScreenshot }) => {
  await rider.api.POST("/auth/logout", { body: rider.credentials });
  await phone.launch(rider);
  await expect(phone.getText(t("auth.sessionExpired"))).toBeVisible();
  await phone.setOffline(true);
  await saveScreenshot("auth-session-ended-offline");
});

test("terms that fail to load", async ({ phone, page, t, saveScreenshot }) => {
  await failRequests(page, /\/auth\/terms/, 500, "internal_error");
  await phone.launch();
  await phone.pressButton(t("auth.createAccount"));
  await phone.pressButton(t("auth.readTerms"));
  await expect(phone.getText(t("auth.termsLoadFailed"))).toBeVisible();
  await saveScreenshot("auth-terms-failed");
});
