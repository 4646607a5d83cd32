import { fireEvent, screen } from "@testing-library/react-native";

import { OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen, type RenderOptions } from "@/testing/render";

import { BlockedRidersScreen } from "./BlockedRidersScreen";
import { ContentMenu } from "./ContentMenu";
import type { Author } from "./queries";

const OTHER_RIDER: Author = { id: OTHER_ACCOUNT_ID, nickname: "Seoyeon", avatar: null };

async function openMenu(author: Author | null, options?: RenderOptions) {
  const ownItems = [{ label: "Edit", icon: "pencil" as const, onPress: jest.fn() }];
  const app = await renderScreen(
    <ContentMenu contentType="post" contentId="post-1" author={author} ownItems={ownItems} />,
    options,
  );
  pressButton("More");
  return app;
}

function sendReport(reason: string) {
  pressButton("Report");
  fireEvent.press(screen.getByRole("radio", { name: reason }));
  pressButton("Send report");
}

it("sends a report with the chosen reason", async () => {
  const { api } = await openMenu(OTHER_RIDER);
  api.handle("post", "/reports", () => undefined);

  sendReport("Spam or advertising");

  expect(await screen.findByText(/Report sent/)).toBeOnTheScreen();
  expect(api.listRequests("post", "/reports").map(({ body }) => body)).toEqual([
    { contentType: "post", contentId: "post-1", reason: "spam" },
  ]);
});

it("keeps the reason after a refused report", async () => {
  const { api } = await openMenu(OTHER_RIDER);
  api.handle("post", "/reports", () => Promise.reject(createApiError(429, "rate_limited")));

  sendReport("Something else");

  expect(await screen.findByText(/Too many/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Something else" })).toBeChecked();
});

it("sends a guest who reports to Sign-in", async () => {
  const { onNavigate } = await openMenu(OTHER_RIDER, { isGuest: true });

  pressButton("Report");

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: "SignIn" });
});

it("offers the author their own actions instead of Report", async () => {
  await openMenu({ ...OTHER_RIDER, id: TEST_USER.id });

  expect(screen.getByText("Edit")).toBeOnTheScreen();
  expect(screen.queryByText("Report")).toBeNull();
});

it("offers no block for a deleted account", async () => {
  await openMenu(null, { isGuest: true });

  expect(screen.getByText("Report")).toBeOnTheScreen();
  expect(screen.queryByText("Block rider")).toBeNull();
});

it("blocks a rider after confirmation", async () => {
  const { api } = await openMenu(OTHER_RIDER);
  api.handle("put", "/blocks/{id}", () => undefined);

  pressButton("Block rider");
  fireEvent.press(await screen.findByRole("button", { name: "Block" }));

  expect(await screen.findByText("Seoyeon is blocked")).toBeOnTheScreen();
  expect(api.listRequests("put", `/blocks/${OTHER_ACCOUNT_ID}`)).toHaveLength(1);
});

it("removes an unblocked rider from the list", async () => {
  const api = createFakeApi();
  const items = [{ rider: OTHER_RIDER, createdAt: "2027-01-01T00:00:00Z" }];
  api.handle("get", "/blocks", () => ({ items, nextCursor: null }));
  api.handle("delete", "/blocks/{id}", () => void items.pop());
  await renderScreen(<BlockedRidersScreen />, { api });

  fireEvent.press(await screen.findByRole("button", { name: "Unblock Seoyeon" }));

  expect(await screen.findByText("No blocked riders")).toBeOnTheScreen();
});
