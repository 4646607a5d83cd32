import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TEST_USER } from "@/testing/accounts";
import { createAuthApi, TEST_PASSWORD } from "@/testing/authApi";
import { createApiError } from "@/testing/FakeApi";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { SignUpScreen } from "./SignUpScreen";

const renderSignUp = () =>
  renderScreen(<SignUpScreen initialEmail="jiho@example.com" />, {
    api: createAuthApi(),
    isGuest: true,
  });

function submitForm({ password = TEST_PASSWORD, nickname = "지호", acceptsTerms = true } = {}) {
  fillInput("Password", password);
  fillInput("Nickname", nickname);
  if (acceptsTerms) fireEvent.press(screen.getByRole("checkbox"));
  pressButton("Create account");
}

it("creates the account and signs in", async () => {
  const { api, runtime } = await renderSignUp();

  submitForm({ nickname: " 지호 ", password: " spaces count " });

  await waitFor(() => expect(runtime.connection.session.getAccountId()).toBe(TEST_USER.id));
  expect(api.listRequests("post", "/auth/register")[0]?.body).toEqual({
    email: "jiho@example.com",
    password: " spaces count ",
    nickname: "지호",
    acceptsTerms: true,
  });
});

it.each([
  [{ password: "1234567" }, "Use at least 8 characters."],
  [{ nickname: " " }, "Please fill this in."],
  [{ nickname: "🏍" }, "Use 2–20 characters."],
  [{ nickname: "가".repeat(21) }, "Use 2–20 characters."],
  [{ acceptsTerms: false }, "Accept the terms to create an account."],
])("refuses %j without a request", async (values, expectedMessage) => {
  const { api } = await renderSignUp();

  submitForm(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.listRequests("post", "/auth/register")).toEqual([]);
});

it("shows a taken e-mail under its field", async () => {
  const { api } = await renderSignUp();
  api.handle("post", "/auth/register", () => {
    throw createApiError(409, "email_taken", { email: "email_taken" });
  });

  submitForm();

  expect(await screen.findByHintText(/already has an account/)).toHaveAccessibleName("E-mail");
});
