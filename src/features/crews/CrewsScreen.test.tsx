import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeCrewServer, TEST_CREW } from "@/testing/FakeCrewServer";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { CrewsScreen } from "./CrewsScreen";

const OTHER_CREW = {
  ...TEST_CREW,
  id: "crew-2",
  name: "Jeju Coasters",
  membership: "none" as const,
};

async function openCrews() {
  const server = await FakeCrewServer.create();
  server.api.handle("get", "/crews", ({ query }) => ({
    items: [TEST_CREW, OTHER_CREW].filter(({ name }) => name.includes(query.get("q") ?? "")),
    nextCursor: null,
  }));
  const { runtime } = await renderScreen(<CrewsScreen />, server);
  // The first render of the file loads FlashList.
  await screen.findByText("My crews", {}, { timeout: 20_000 });
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
  return server;
}

it("lists a joined crew once, beside the others", async () => {
  await openCrews();

  expect(await screen.findByText(OTHER_CREW.name)).toBeOnTheScreen();
  expect(screen.getAllByText(TEST_CREW.name)).toHaveLength(1);
});

it("updates the unread count when a message arrives", async () => {
  const server = await openCrews();

  server.crew = { ...TEST_CREW, unreadCount: 100 };
  act(() => server.postMessage());

  expect(await screen.findByText("99+")).toBeOnTheScreen();
});

it("offers to clear a search without results", async () => {
  await openCrews();

  fillInput("Search by name", "Busan");

  expect(await screen.findByText("Clear the search", {}, { timeout: 5_000 })).toBeOnTheScreen();
});

it("sends a guest to Sign-in", async () => {
  const { onNavigate } = await renderScreen(<CrewsScreen />, { isGuest: true });

  pressButton("Sign in");

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: "SignIn" });
});
