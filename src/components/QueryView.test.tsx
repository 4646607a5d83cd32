import { fireEvent, screen } from "@testing-library/react-native";

import { ApiError, NetworkError } from "@/api/errors";
import { renderScreen } from "@/testing/render";

import { QueryView } from "./QueryView";
import { Text } from "./Text";

async function renderQuery(state: object) {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: "idle" as const,
    refetch: jest.fn(),
    ...state,
  };
  await renderScreen(
    <QueryView<string> query={query}>{(title) => <Text>{title}</Text>}</QueryView>,
  );
  return query;
}

it("shows a skeleton during the first fetch", async () => {
  await renderQuery({ fetchStatus: "fetching" });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("keeps cached data when a refetch fails", async () => {
  await renderQuery({ data: "Sunday ride", error: new NetworkError() });

  expect(screen.getByText("Sunday ride")).toBeOnTheScreen();
});

it("drops cached data once the server answers 404", async () => {
  await renderQuery({ data: "Sunday ride", error: new ApiError(404, "not_found") });

  expect(screen.queryByText("Sunday ride")).toBeNull();
  expect(screen.getByText("This is no longer here")).toBeOnTheScreen();
});

it("explains a paused query that has no cache", async () => {
  await renderQuery({ fetchStatus: "paused" });

  expect(screen.getByText("Not available offline")).toBeOnTheScreen();
});

it("refetches a failed query on retry", async () => {
  const query = await renderQuery({ error: new ApiError(500, "internal") });

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});
