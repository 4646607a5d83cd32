import { screen, waitFor } from "@testing-library/react-native";

import { fillInput, pressButton } from "@/testing/interactions";
import { renderWithRides } from "@/testing/renderRides";

import { EditRideScreen } from "./EditRideScreen";

async function saveTitle(title: string) {
  const app = await renderWithRides(<EditRideScreen rideId="ride-1" />, [
    { id: "ride-1", title: "Namsan", story: "Dry roads." },
  ]);
  await screen.findByDisplayValue("Dry roads.");
  fillInput("Title", title);
  pressButton("Save");
  return () => app.api.listRequests("patch", "/rides/ride-1").map(({ body }) => body);
}

it("sends only the changed field, trimmed", async () => {
  const listBodies = await saveTitle(" 북악 스카이웨이 ");
  await waitFor(() => expect(listBodies()).toEqual([{ title: "북악 스카이웨이" }]));
});

it("returns to the default title when the title is cleared", async () => {
  const listBodies = await saveTitle(" ");
  await waitFor(() => expect(listBodies()).toEqual([{ title: null }]));
});

it("refuses a title over the limit beside its field", async () => {
  const listBodies = await saveTitle("가".repeat(81));
  expect(await screen.findByText("This is too long.")).toBeOnTheScreen();
  expect(listBodies()).toEqual([]);
});
