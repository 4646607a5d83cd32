import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildListing, convertToSummary, installFakeListings } from "@/testing/fakeListings";
import { pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";

import { MarketScreen } from "./MarketScreen";

async function renderMarket(isGuest = false) {
  const api = createFakeApi();
  installFakeListings(api, [buildListing()]);
  const app = await renderScreen(<MarketScreen />, { api, isGuest });
  await screen.findByText("Yamaha MT-07");
  return app;
}

it("sends the chosen filters to the server", async () => {
  const { api } = await renderMarket();

  pressButton("Brand");
  fireEvent.press(await screen.findByText("Honda"));
  pressButton("Price");
  fireEvent.press(await screen.findByText("Up to ₩5,000,000"));

  await waitFor(() =>
    expect(Object.fromEntries(api.listRequests("get", "/listings").at(-1)!.query)).toMatchObject({
      brand: "honda",
      maxPriceKrw: "5000000",
    }),
  );
});

it("continues past an empty page on request", async () => {
  const api = createFakeApi();
  api.handle("get", "/listings", ({ query }) =>
    query.has("cursor")
      ? { items: [convertToSummary(buildListing())], nextCursor: null }
      : { items: [], nextCursor: "next" },
  );
  await renderScreen(<MarketScreen />, { api });

  fireEvent.press(await screen.findByText("Search more listings"));

  expect(await screen.findByText("Yamaha MT-07")).toBeOnTheScreen();
});

it("sends a guest who sells to Sign-in", async () => {
  const { onNavigate } = await renderMarket(true);

  pressButton("Sell a bike");

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: "SignIn" });
});

it("keeps the listings and disables selling while offline", async () => {
  const { services } = await renderMarket();

  act(() => services.network.setConnected(false));

  expect(screen.getByText("Yamaha MT-07")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sell a bike" })).toBeDisabled();
});

it("allows no line break before a separator on a card", async () => {
  await renderMarket();

  expect(screen.getByText(/ km/).props.children).not.toContain(" ·");
});
