import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TEST_VEHICLE } from "@/testing/FakeRideServer";
import { renderWithRides } from "@/testing/renderRides";

import { RemoteRideNotice } from "./RemoteRideNotice";
import { rideKeys } from "./rideKeys";

it("ends a ride that another phone left active", async () => {
  const { server } = await renderWithRides(<RemoteRideNotice />, [
    { id: "remote", state: "paused" },
  ]);
  fireEvent.press(await screen.findByRole("button", { name: "End that ride" }));
  await screen.findByText(/Only one ride can be active/);
  fireEvent.press(screen.getAllByRole("button", { name: "End that ride" }).at(-1)!);
  await waitFor(() =>
    expect(screen.queryByText("A ride is active on another phone")).not.toBeOnTheScreen(),
  );
  expect(server.rides.get("remote")?.ride.state).toBe("finished");
});

it("does not take this phone's own ride for another phone's", async () => {
  const { runtime, server } = await renderWithRides(<RemoteRideNotice />);
  await act(() => runtime.recorder.startRide(TEST_VEHICLE));
  await waitFor(() => expect(server.rides.size).toBe(1));
  await act(() => runtime.queryClient.refetchQueries());
  expect(runtime.queryClient.getQueryData(rideKeys.remoteActive)).toBeNull();
});
