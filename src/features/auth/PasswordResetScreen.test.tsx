import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TEST_USER } from "@/testing/accounts";
import { createAuthApi, TEST_CODE } from "@/testing/authApi";
import { createApiError } from "@/testing/FakeApi";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { PasswordResetScreen } from "./PasswordResetScreen";

const renderPasswordReset = () =>
  renderScreen(<PasswordResetScreen initialEmail="jiho@example.com" />, {
    api: createAuthApi(),
    isGuest: true,
  });

async function submitReset(code: string) {
  pressButton("Send code");
  fireEvent.changeText(await screen.findByLabelText("Verification code"), code);
  fillInput("New password", "battery staple");
  pressButton("Change password");
}

it("signs in with the new password", async () => {
  const { runtime } = await renderPasswordReset();

  await submitReset(TEST_CODE);

  await waitFor(() => expect(runtime.connection.session.getAccountId()).toBe(TEST_USER.id));
});

it("keeps the new password after an incorrect code", async () => {
  await renderPasswordReset();

  await submitReset("000000");

  await screen.findByText(/That code isn’t right/);
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("battery staple");
});

it("stays on the e-mail step when sending is rate-limited", async () => {
  const { api } = await renderPasswordReset();
  api.handle("post", "/auth/password-reset/code", () => {
    throw createApiError(429, "rate_limited");
  });

  pressButton("Send code");

  await screen.findByText(/Too many attempts/);
  expect(screen.queryByLabelText("Verification code")).not.toBeOnTheScreen();
});
