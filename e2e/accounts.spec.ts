import { randomUUID } from "node:crypto";

import { expect, test } from "./support/fixtures";
import { createPhoneNumber, waitForCode } from "./support/messages";
import type { Phone } from "./support/Phone";

async function expectGreeting(phone: Phone, nickname: string) {
  await expect(phone.page.getByRole("heading", { name: nickname })).toBeVisible();
}

test("a new account stays signed in after a restart", async ({ phone }) => {
  await phone.launch();
  await phone.pressButton("Create account");
  await phone.getInput("E-mail").fill(`${randomUUID()}@example.com`);
  await phone.getInput("Password").fill("correct horse");
  await phone.getInput("Nickname").fill("바람돌이");
  await phone.page.getByRole("checkbox").click();
  await phone.pressButton("Create account");
  await expectGreeting(phone, "바람돌이");

  await phone.restart();

  await expectGreeting(phone, "바람돌이");
});

test("a rider signs in after mistyping the password", async ({ phone, rider }) => {
  await phone.launch();
  await phone.getInput("E-mail").fill(` ${rider.email.toUpperCase()} `);
  await phone.getInput("Password").fill("incorrect");
  await phone.pressButton("Sign in");
  await expect(phone.getText("That e-mail and password don’t match.")).toBeVisible();

  await phone.getInput("Password").fill(rider.password);
  await phone.pressButton("Sign in");

  await expectGreeting(phone, rider.nickname);
});

test("a new number signs up with a code, a nickname and the terms", async ({ phone }) => {
  const phoneNumber = createPhoneNumber();
  await phone.launch();
  await phone.openTab("Phone");
  await phone.getInput("Mobile number").fill(phoneNumber.typed);
  await phone.pressButton("Send code");

  await phone.getInput("Verification code").fill(await waitForCode(phoneNumber.e164));
  await phone.getInput("Nickname").fill("코너장인");
  await phone.pressButton("Read the terms");
  await expect(phone.getText(/How your location is used/)).toBeVisible();
  await phone.pressButton("Back");
  await phone.page.getByRole("checkbox").click();
  await phone.pressButton("Create account");

  await expectGreeting(phone, "코너장인");
});

test("a password reset signs in one phone and signs out the other", async ({
  phone,
  secondPhone,
  rider,
}) => {
  await phone.launch();
  await phone.getInput("E-mail").fill(rider.email);
  await phone.pressButton("Forgot password?");
  await phone.pressButton("Send code");

  await phone.getInput("Verification code").fill(await waitForCode(rider.email));
  await phone.getInput("New password").fill("battery staple");
  await phone.pressButton("Change password");

  await expectGreeting(phone, rider.nickname);
  await secondPhone.launch(rider);
  await expect(secondPhone.getText(/You’ve been signed out/)).toBeVisible();
});
