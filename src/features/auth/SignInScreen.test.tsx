import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createCredentials, TEST_USER } from "@/testing/accounts";
import { createAuthApi, TEST_PASSWORD } from "@/testing/authApi";
import { createApiError } from "@/testing/FakeApi";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { SignInScreen } from "./SignInScreen";

const renderSignIn = (api = createAuthApi()) =>
  renderScreen(<SignInScreen />, { api, isGuest: true });

function submitCredentials(password = TEST_PASSWORD) {
  fillInput("E-mail", " jiho@example.com ");
  fillInput("Password", password);
  pressButton("Sign in");
}

function submitPhoneNumber(phoneNumber: string) {
  fireEvent.press(screen.getByRole("tab", { name: "Phone" }));
  fillInput("Mobile number", phoneNumber);
  pressButton("Send code");
}

it("signs in with an e-mail and a password", async () => {
  const { runtime } = await renderSignIn();

  submitCredentials();

  await waitFor(() => expect(runtime.connection.session.getAccountId()).toBe(TEST_USER.id));
});

it("sends one request for a double press", async () => {
  const { api } = await renderSignIn();

  submitCredentials("incorrect");
  fireEvent(screen.getByLabelText("Password"), "submitEditing");

  await screen.findByText("That e-mail and password don’t match.");
  expect(api.listRequests("post", "/auth/login")).toHaveLength(1);
});

it("keeps the typed values when the server is unreachable", async () => {
  const { api } = await renderSignIn();
  api.isReachable = false;

  submitCredentials();

  await screen.findByText(/Can’t reach Hairpin/);
  expect(screen.getByLabelText("Password")).toHaveDisplayValue(TEST_PASSWORD);
});

it("keeps the typed e-mail while the rider looks at the phone form", async () => {
  await renderSignIn();
  fillInput("E-mail", "jiho@");

  await userEvent.press(screen.getByRole("tab", { name: "Phone" }));
  await userEvent.press(screen.getByRole("tab", { name: "E-mail" }));

  expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue("jiho@");
});

it("hides the methods that the server lacks", async () => {
  const api = createAuthApi();
  api.handle("get", "/auth/methods", () => ({ phone: false, passwordReset: false }));

  await renderSignIn(api);

  await waitFor(() => expect(screen.queryByRole("tab", { name: "Phone" })).not.toBeOnTheScreen());
  expect(screen.queryByRole("button", { name: "Forgot password?" })).not.toBeOnTheScreen();
});

it("opens the code screen after sending a code", async () => {
  const { onNavigate } = await renderSignIn();

  submitPhoneNumber("010-1234-5678");

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(onNavigate.mock.calls[0]?.[0].payload).toMatchObject({
    name: "PhoneSignIn",
    params: { phoneNumber: "010-1234-5678" },
  });
});

it("explains a number that the server refuses", async () => {
  const { api } = await renderSignIn();
  api.handle("post", "/auth/phone/code", () => {
    throw createApiError(422, "validation_failed", { phoneNumber: "invalid" });
  });

  submitPhoneNumber("02-123-4567");

  expect(await screen.findByText(/Enter a Korean mobile number/)).toBeOnTheScreen();
});

it("says why the rider was signed out after a refused refresh", async () => {
  const api = createAuthApi();
  api.handle("post", "/auth/refresh", () => {
    throw createApiError(401, "invalid_refresh_token");
  });
  const { runtime } = await renderScreen(<SignInScreen />, { api });

  await act(() => runtime.connection.session.refresh(createCredentials().accessToken));

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
