import { act, screen, userEvent } from "@testing-library/react-native";

import { RouteMap } from "@/components/RouteMap";
import { ActiveRideBar } from "@/features/recording/ActiveRideBar";
import { LiveFigures } from "@/features/recording/live/LiveFigures";
import { createCredentials, OTHER_ACCOUNT_ID } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { FakeRideServer, TEST_VEHICLE } from "@/testing/FakeRideServer";
import { generateFixes } from "@/testing/generateFixes";
import { findAndPressButton } from "@/testing/interactions";
import { createFakeApi } from "@/testing/render";
import { renderApp } from "@/testing/renderApp";

const PRICE_LABEL = /Asking price/;
const { fixes } = generateFixes({ durationSeconds: 21, speedMps: 20 });

async function openTab(name: string) {
  await userEvent.press(await screen.findByRole("tab", { name }));
}

it("opens Home for a signed-in rider", async () => {
  await renderApp();

  expect(await screen.findByRole("heading", { name: /Jiho/ })).toBeOnTheScreen();
});

it("renders no string outside Text, which only a browser accepts", async () => {
  await renderApp();
  await screen.findByRole("heading", { name: /Jiho/ });

  const parents = screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      String(type) !== "Text" && children.some((child) => typeof child === "string"),
  );

  expect(parents.length).toBe(0);
});

describe("a guest's action that needs an account", () => {
  async function startSellingAsGuest() {
    const { runtime } = await renderApp({ isGuest: true });
    await findAndPressButton("Look around without an account");
    await openTab("Market");
    await findAndPressButton("Sell a bike");
    await screen.findByRole("heading", { name: "Hairpin" });
    return () => act(() => runtime.connection.session.signIn(createCredentials()));
  }

  it("runs after sign-in", async () => {
    const signIn = await startSellingAsGuest();

    await signIn();

    expect(await screen.findByLabelText(PRICE_LABEL)).toBeOnTheScreen();
  });

  it("is forgotten when the guest closes Sign-in", async () => {
    const signIn = await startSellingAsGuest();
    await findAndPressButton("Look around without an account");

    await signIn();
    await openTab("Home");

    expect(screen.queryByLabelText(PRICE_LABEL, { includeHiddenElements: true })).toBeNull();
  });
});

it("leaves no screen of a signed-out account for the next one", async () => {
  const { session } = (await renderApp()).runtime.connection;
  await openTab("Market");
  await findAndPressButton("Sell a bike");
  await screen.findByLabelText(PRICE_LABEL);

  await act(() => session.signOut());
  await screen.findByRole("heading", { name: "Hairpin" });
  await act(() => session.signIn(createCredentials(OTHER_ACCOUNT_ID)));

  expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  expect(screen.queryByLabelText(PRICE_LABEL, { includeHiddenElements: true })).toBeNull();
});

describe("during a ride", () => {
  async function startRecording() {
    const api = createFakeApi();
    new FakeRideServer(api);
    const app = await renderApp({ api });
    await screen.findByText(TEST_VEHICLE.name);
    await act(() => app.runtime.recorder.startRide(TEST_VEHICLE));
    await act(() => app.services.location.playFixes(fixes.slice(0, 21)));
    return app;
  }

  it("renders only the live figures and the route for a fix", async () => {
    const { services } = await startRecording();
    await findAndPressButton("Return to your ride");
    await screen.findByLabelText("Distance 0.40 km");
    const listElements = (root = screen.UNSAFE_root) => root.findAll(() => true);
    // A component that renders gives its children new props objects.
    const previousProps = new Set(listElements().map(({ props }) => props));

    await act(() => services.location.playFixes(fixes.slice(21)));

    const liveElements = [LiveFigures, RouteMap, ActiveRideBar].flatMap((type) =>
      listElements(screen.UNSAFE_getByType(type)),
    );
    const otherRenderCount = listElements().filter(
      (element) => !previousProps.has(element.props) && !liveElements.includes(element),
    ).length;
    expect(screen.getByLabelText("Distance 0.42 km")).toBeOnTheScreen();
    expect(otherRenderCount).toBe(0);
  });

  it("lets a rider whose session expired finish, and then asks for sign-in", async () => {
    const { api, runtime } = await startRecording();
    api.handle("post", "/auth/refresh", () => {
      throw createApiError(401, "invalid_refresh_token");
    });
    await act(() => runtime.connection.session.refresh(createCredentials().accessToken));

    await findAndPressButton("Return to your ride");
    await findAndPressButton("Finish");
    await findAndPressButton("Finish ride");

    expect(await screen.findByText(/rides on this phone are safe/)).toBeOnTheScreen();
  });
});
