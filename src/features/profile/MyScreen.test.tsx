import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import { i18n } from "@/locales/i18n";
import { TEST_USER } from "@/testing/accounts";
import { TEST_VEHICLE } from "@/testing/FakeRideServer";
import { pressButton } from "@/testing/interactions";
import { finishLocalRide } from "@/testing/localRides";
import { createFakeApi, renderScreen, startTestApp } from "@/testing/render";

import { saveLanguageSetting } from "./language";
import { MyScreen } from "./MyScreen";

async function renderMyScreen() {
  const app = await renderScreen(<MyScreen />);
  await screen.findByText(TEST_USER.nickname);
  await screen.findByText("System");
  return app;
}

async function confirmSignOut(label: string) {
  pressButton("Sign out");
  const dialog = within(screen.getByLabelText("Sign out?"));
  await act(async () => fireEvent.press(dialog.getByRole("button", { name: label })));
}

it("offers a guest sign-in and the settings that need no account", async () => {
  await renderScreen(<MyScreen />, { isGuest: true });

  expect(await screen.findByText("System")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.queryByText("Sign out")).toBeNull();
});

it("does not offer a password change to a phone account", async () => {
  const api = createFakeApi();
  api.handle("get", "/me", () => ({ ...TEST_USER, email: null, phoneNumber: "+821012345678" }));

  await renderScreen(<MyScreen />, { api });

  expect(await screen.findByText("010-1234-5678")).toBeOnTheScreen();
  expect(screen.queryByText("Change password")).toBeNull();
});

describe("language", () => {
  it("changes at once", async () => {
    await renderMyScreen();

    fireEvent.press(screen.getByText("Language"));
    fireEvent.press(screen.getByRole("radio", { name: "한국어" }));

    expect(await screen.findByText("로그아웃")).toBeOnTheScreen();
  });

  it("words the notification of a ride that a relaunch restores", async () => {
    const { services, runtime } = await startTestApp();
    await runtime.recorder.startRide(TEST_VEHICLE);
    await saveLanguageSetting(services.database, "ko");
    await i18n.changeLanguage("en");
    const startUpdates = jest.spyOn(services.location, "startUpdates");

    await startTestApp({ services });

    expect(startUpdates).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: i18n.t("recording.notification.title", { lng: "ko" }) }),
    );
  });
});

describe("sign-out", () => {
  it("deletes the tokens and empties the image cache", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
    const { services } = await renderMyScreen();

    await confirmSignOut("Sign out");

    expect(await services.secureStorage.getItem("credentials")).toBeNull();
    expect(clearDiskCache).toHaveBeenCalled();
    expect(services.reportError).not.toHaveBeenCalled();
  });

  it("warns about an active ride", async () => {
    const { runtime } = await renderMyScreen();
    await act(() => runtime.recorder.startRide(TEST_VEHICLE));

    pressButton("Sign out");

    expect(screen.getByText(/A ride is in progress/)).toBeOnTheScreen();
  });

  it("keeps a ride that has not been uploaded", async () => {
    const { runtime, services } = await renderMyScreen();
    act(() => services.network.setConnected(false));
    await act(() => finishLocalRide(runtime));

    await confirmSignOut("Sign out anyway");

    await waitFor(() => expect(runtime.connection.session.getAccountId()).toBeNull());
    expect(await services.database.selectAll("SELECT id FROM local_rides")).toHaveLength(1);
  });
});
