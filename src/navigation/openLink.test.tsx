import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createRideUrl } from "@/features/widget/rideLink";
import { createCredentials, TEST_USER } from "@/testing/accounts";
import { createAuthApi, TEST_PASSWORD } from "@/testing/authApi";
import { createTestServices } from "@/testing/createTestServices";
import { createApiError } from "@/testing/FakeApi";
import { buildVehicle, installFakeVehicles } from "@/testing/fakeVehicles";
import { fillInput, findAndPressButton } from "@/testing/interactions";
import { renderApp } from "@/testing/renderApp";

const OLDEST = buildVehicle();
const NEWEST = buildVehicle({ brand: "Honda", model: "Super Cub" });
const READY_TITLE = "Ready to ride";

async function launchApp({ url = "", vehicles = [OLDEST, NEWEST], isGuest = false } = {}) {
  const api = createAuthApi();
  installFakeVehicles(api, vehicles);
  const services = await createTestServices(api);
  services.sendLink(url);
  const { runtime } = await renderApp({ api, services, isGuest });
  return {
    api,
    runtime,
    session: runtime.connection.session,
    sendLink: (link: string) => act(() => services.sendLink(link)),
    expectWidgetTitle: (title: string) =>
      waitFor(() => expect(services.updateWidget.mock.lastCall?.[0].title).toBe(title)),
  };
}

describe("a ride link", () => {
  it("selects its vehicle at launch without starting a ride", async () => {
    const { runtime } = await launchApp({ url: createRideUrl(NEWEST.id) });

    expect(await screen.findByText(NEWEST.name)).toBeOnTheScreen();
    expect(runtime.recorder.store.getState().ride).toBeNull();
  });

  it("says so when its vehicle is not in the garage", async () => {
    await launchApp({ url: `${createRideUrl()}?vehicleId=%zz` });

    expect(await screen.findByText(/isn’t in your garage/)).toBeOnTheScreen();
  });

  it("continues after sign-in", async () => {
    await launchApp({ url: createRideUrl(), isGuest: true });

    await screen.findByLabelText("Password");
    fillInput("E-mail", TEST_USER.email!);
    fillInput("Password", TEST_PASSWORD);
    await findAndPressButton("Sign in");

    expect(await screen.findByRole("heading", { name: READY_TITLE })).toBeOnTheScreen();
  });

  it("is not replayed after a sign-out and a sign-in", async () => {
    const { session } = await launchApp({ url: createRideUrl(NEWEST.id) });
    await screen.findByRole("heading", { name: READY_TITLE });

    await act(() => session.signOut());
    await act(() => session.signIn(createCredentials()));

    expect(await screen.findByRole("heading", { name: /Jiho/ })).toBeOnTheScreen();
  });

  it("returns to the active ride of another vehicle", async () => {
    const { runtime, sendLink } = await launchApp();
    await act(() => runtime.recorder.startRide(OLDEST));

    sendLink(createRideUrl(NEWEST.id));

    expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
    expect(runtime.recorder.store.getState().ride?.vehicleId).toBe(OLDEST.id);
  });

  it("asks before it closes a form with unsaved text", async () => {
    const { sendLink } = await launchApp({ url: createRideUrl(), vehicles: [] });
    await screen.findByText("Add your bike first");
    await findAndPressButton("Add a bike");
    fillInput("Brand", "Daelim");

    sendLink(createRideUrl());

    expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
  });
});

describe("the widget", () => {
  async function chooseNewestVehicle() {
    const app = await launchApp();
    await userEvent.press(await screen.findByRole("tab", { name: "Garage" }));
    await findAndPressButton(/Super Cub/);
    await findAndPressButton("More");
    await findAndPressButton("Show on widget");
    await app.expectWidgetTitle(NEWEST.name);
    return app;
  }

  it("forgets the chosen vehicle when the session expires", async () => {
    const { api, session, expectWidgetTitle } = await chooseNewestVehicle();
    api.handle("post", "/auth/refresh", () => {
      throw createApiError(401, "invalid_token");
    });

    await act(() => session.refresh(createCredentials().accessToken));
    await expectWidgetTitle("Sign in to ride");
    await act(() => session.signIn(createCredentials()));

    await expectWidgetTitle(OLDEST.name);
  });
});
