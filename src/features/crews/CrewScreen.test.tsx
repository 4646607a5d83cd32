import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createApiError } from "@/testing/FakeApi";
import { FakeCrewServer, TEST_CREW } from "@/testing/FakeCrewServer";
import { fillInput, pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";
import { TEST_USER } from "@/testing/accounts";

import { CrewScreen } from "./CrewScreen";

let server: FakeCrewServer;

beforeEach(async () => {
  server = await FakeCrewServer.create();
  server.storeMessage();
});

async function openBoard() {
  const app = await renderScreen(<CrewScreen crewId={TEST_CREW.id} />, server);
  // The first render of the file loads FlatList.
  await screen.findByText("text 1", {}, { timeout: 20_000 });
  await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
  return app.services.socketServer;
}

/** Oldest first; the list is inverted. */
function listTexts() {
  return screen
    .getAllByText(/^text /)
    .map(({ props }) => props.children)
    .reverse();
}

function sendMessage(text: string) {
  fillInput("Message", text);
  pressButton("Send");
}

function refuseMessages() {
  server.services.socketServer.handle("message:send", () => {
    throw createApiError(429, "rate_limited");
  });
}

it("shows messages with equal timestamps exactly once after a disconnection", async () => {
  const socketServer = await openBoard();
  act(() => server.postMessage());

  socketServer.disconnectAll();
  server.postMessage();
  server.postMessage();
  await waitFor(() => expect(socketServer.connections.size).toBe(1));
  act(() => server.postMessage());

  await waitFor(() =>
    expect(listTexts()).toEqual(["text 1", "text 2", "text 3", "text 4", "text 5"]),
  );
});

it("announces another member's new message, and not the rider's own", async () => {
  const socketServer = await openBoard();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  act(() => server.postMessage());
  act(() => socketServer.broadcast("message:new", server.storeMessage({ authorId: TEST_USER.id })));
  await screen.findByText("text 3");

  expect(announce.mock.calls).toEqual([["Seoyeon: text 2"]]);
});

it("fetches a message whose broadcast was lost", async () => {
  await openBoard();

  server.storeMessage();
  act(() => server.postMessage());

  await waitFor(() => expect(listTexts()).toEqual(["text 1", "text 2", "text 3"]));
});

it("stores a message once when its acknowledgement is lost", async () => {
  const socketServer = await openBoard();
  const handleSend = jest.fn(server.receiveMessage).mockImplementationOnce((payload) => {
    server.receiveMessage(payload);
    throw new Error("timeout");
  });
  socketServer.handle("message:send", handleSend);

  sendMessage("text mine");

  expect(screen.getByText("Sending…")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("Sending…")).not.toBeOnTheScreen());
  expect(handleSend).toHaveBeenCalledTimes(2);
  expect(listTexts()).toEqual(["text 1", "text mine"]);
});

it("sends a refused message again on request", async () => {
  const socketServer = await openBoard();
  refuseMessages();
  sendMessage("text mine");
  await screen.findByText(/Not sent · Too many/);
  socketServer.handle("message:send", server.receiveMessage);

  pressButton("Send again");

  await waitFor(() => expect(screen.queryByText(/Not sent|Sending/)).not.toBeOnTheScreen());
  expect(listTexts()).toEqual(["text 1", "text mine"]);
});

it("keeps an unsent message and the draft through a restart", async () => {
  await openBoard();
  refuseMessages();
  sendMessage("text mine");
  await screen.findByText(/Not sent/);
  fillInput("Message", "half a thought");

  screen.unmount();
  await openBoard();

  expect(listTexts()).toEqual(["text 1", "text mine"]);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("half a thought");
});

it("keeps a text over the limit whole and disables Send", async () => {
  await openBoard();

  fillInput("Message", "가".repeat(2001));

  expect(screen.getByText(/2,001 \/ 2,000/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("tells the rider why their own message is hidden", async () => {
  server.storeMessage({
    authorId: TEST_USER.id,
    moderationState: "hidden",
    moderationReason: "spam",
  });

  await openBoard();

  expect(screen.getByText(/Reason: Spam or advertising/)).toBeOnTheScreen();
});

it("removes a message that moderation hides", async () => {
  const socketServer = await openBoard();

  server.messages = [];
  act(() => socketServer.broadcast("board:changed", { crewId: TEST_CREW.id }));

  expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
});

it("removes a message that was hidden during a disconnection", async () => {
  const socketServer = await openBoard();

  socketServer.disconnectAll();
  server.messages = [];

  expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
});

it("removes the messages of a rider who is blocked from the board", async () => {
  await openBoard();
  server.api.handle("put", "/blocks/{id}", () => void (server.messages = []));

  pressButton("text 1");
  pressButton("Block rider");
  fireEvent.press(await screen.findByRole("button", { name: "Block" }));

  expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
});

it("marks the board as read on leaving it", async () => {
  await openBoard();

  screen.unmount();

  const path = `/crews/${TEST_CREW.id}/read-position`;
  await waitFor(() => expect(server.api.listRequests("put", path)[0]?.body).toEqual({ seq: 1 }));
});

it("opens the board only after a non-member joins", async () => {
  server.crew = { ...TEST_CREW, membership: "none" };
  server.api.handle("put", "/crews/{id}/membership", () => (server.crew = TEST_CREW));
  await renderScreen(<CrewScreen crewId={TEST_CREW.id} />, server);
  const joinButton = await screen.findByRole("button", { name: "Join crew" });
  expect(screen.queryByText("Board")).toBeNull();

  fireEvent.press(joinButton);

  expect(await screen.findByText("text 1")).toBeOnTheScreen();
});

it("asks the leader to pass the leadership on instead of leaving", async () => {
  server.crew = { ...TEST_CREW, membership: "leader" };
  await openBoard();

  pressButton("More");
  pressButton("Leave crew");

  expect(await screen.findByText("Pass the leadership on first")).toBeOnTheScreen();
});
