import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SECOND_VEHICLE } from "@/testing/FakeRideServer";
import { renderWithRides } from "@/testing/renderRides";

import { MyRidesScreen } from "./MyRidesScreen";

const SERVER_RIDES = [
  { id: "older", title: "Coast road", startedAt: "2026-10-01T00:00:00.000Z" },
  {
    id: "newer",
    title: "School road",
    startedAt: "2026-11-01T00:00:00.000Z",
    vehicleId: SECOND_VEHICLE.id,
  },
];

const listTitles = () => screen.queryAllByText(/ (road|ride)$/).map((text) => text.props.children);

it("points a new rider to Home", async () => {
  await renderWithRides(<MyRidesScreen />);
  expect(await screen.findByText("No rides yet – start one from Home.")).toBeOnTheScreen();
});

it("filters by vehicle while offline", async () => {
  const { setConnected } = await renderWithRides(<MyRidesScreen />, SERVER_RIDES);
  await screen.findByText("Coast road");
  const chip = await screen.findByLabelText("Honda PCX");
  await setConnected(false);
  fireEvent.press(chip);
  await waitFor(() => expect(listTitles()).toEqual(["School road"]));
});

it("lists a local ride once before and after its upload", async () => {
  const { setConnected, finishRide, server } = await renderWithRides(
    <MyRidesScreen />,
    SERVER_RIDES,
  );
  await screen.findByText("Coast road");
  await setConnected(false);
  await finishRide();
  await screen.findByText("Waiting to upload");
  const titles = listTitles();
  expect(titles).toHaveLength(3);

  await setConnected(true);
  await waitFor(() => expect(screen.queryByText(/upload/i)).not.toBeOnTheScreen());
  expect(server.rides.size).toBe(3);
  expect(listTitles()).toEqual(titles);
});
