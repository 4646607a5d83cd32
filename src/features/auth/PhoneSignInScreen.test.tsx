import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { LIMITS } from "@/api/generated/limits";
import { TEST_USER } from "@/testing/accounts";
import { createAuthApi, TEST_CODE } from "@/testing/authApi";
import { createApiError } from "@/testing/FakeApi";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { PhoneSignInScreen } from "./PhoneSignInScreen";

const renderPhoneSignIn = ({ isNewNumber = false } = {}) =>
  renderScreen(<PhoneSignInScreen phoneNumber="010-1234-5678" />, {
    api: createAuthApi({ isNewNumber }),
    isGuest: true,
  });

async function fillProfile() {
  fillInput("Verification code", TEST_CODE);
  fireEvent.changeText(await screen.findByLabelText("Nickname"), "지호");
  fireEvent.press(screen.getByRole("checkbox"));
}

afterEach(() => jest.useRealTimers());

it("signs in as soon as a complete code is pasted", async () => {
  const { runtime } = await renderPhoneSignIn();

  fillInput("Verification code", "123 456");

  await waitFor(() => expect(runtime.connection.session.getAccountId()).toBe(TEST_USER.id));
});

it("explains an incorrect code", async () => {
  await renderPhoneSignIn();

  fillInput("Verification code", "000000");

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it("creates an account for a new number", async () => {
  const { runtime } = await renderPhoneSignIn({ isNewNumber: true });
  await fillProfile();

  pressButton("Create account");

  await waitFor(() => expect(runtime.connection.session.getAccountId()).toBe(TEST_USER.id));
});

it("returns to the code when it expires during sign-up", async () => {
  const { api } = await renderPhoneSignIn({ isNewNumber: true });
  await fillProfile();
  api.handle("post", "/auth/phone/login", () => {
    throw createApiError(422, "expired_code", { code: "expired_code" });
  });

  pressButton("Create account");

  expect(await screen.findByText(/This code no longer works/)).toBeOnTheScreen();
});

it("offers a new code only after the resend interval", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { api } = await renderPhoneSignIn();
  expect(screen.queryByRole("button", { name: "Send a new code" })).not.toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(LIMITS.VERIFICATION_CODE_RESEND_SECONDS * 1000));
  pressButton("Send a new code");

  await screen.findByText("New code available in 30 s");
  expect(api.listRequests("post", "/auth/phone/code")).toHaveLength(1);
});
