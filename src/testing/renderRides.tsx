import { notifyManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import type { ReactElement } from "react";

import type { Schemas } from "@/api/client";

import { TEST_USER } from "./accounts";
import { createServerRide, FakeRideServer, TEST_VEHICLE } from "./FakeRideServer";
import { finishLocalRide } from "./localRides";
import { createFakeApi, renderScreen } from "./render";

// A query notifies its screens from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => void act(notify));

/** Renders a screen against a fake ride server with two vehicles and `serverRides`. */
export async function renderWithRides(
  element: ReactElement,
  serverRides: Partial<Schemas["RideDetailResponse"]>[] = [],
) {
  const api = createFakeApi();
  const server = new FakeRideServer(api);
  for (const ride of serverRides) {
    server.addRide(
      TEST_USER.id,
      createServerRide({ vehicleId: TEST_VEHICLE.id, mileageStatus: "available", ...ride }),
    );
  }
  const app = await renderScreen(element, { api });

  return {
    ...app,
    server,
    setConnected: (isConnected: boolean) =>
      act(async () => app.services.network.setConnected(isConnected)),
    finishRide: (overrides?: Parameters<typeof finishLocalRide>[1]) =>
      act(async () => void (await finishLocalRide(app.runtime, overrides))),
  };
}
