import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { createServerRide, FakeRideServer } from "@/testing/FakeRideServer";
import { generateFixes } from "@/testing/generateFixes";
import { pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";
import { renderWithRides } from "@/testing/renderRides";

import type { ServerRideDetail } from "../types";
import { CropRideScreen } from "./CropRideScreen";

const SCREEN = <CropRideScreen rideId="ride" />;
const CROP_PATH = "/rides/ride/crop";
const PAGE_SIZE = 300;
const POINTS = generateFixes({ durationSeconds: 500, speedMps: 20 }).fixes.map(
  ({ timeMs, ...fix }, seq) => ({ ...fix, seq, segment: 0, t: new Date(timeMs).toISOString() }),
);

async function renderEditor(crop: ServerRideDetail["crop"] = null) {
  const api = createFakeApi();
  const ride = createServerRide({ id: "ride", pointCount: POINTS.length, crop });
  new FakeRideServer(api).addRide(TEST_USER.id, ride);
  api.handle("get", "/rides/{id}/points", ({ query }) => {
    const stopSeq = Number(query.get("fromSeq")) + PAGE_SIZE;
    const items = POINTS.slice(stopSeq - PAGE_SIZE, stopSeq);
    return { items, nextSeq: stopSeq < POINTS.length ? stopSeq : null };
  });
  api.handle("put", "/rides/{id}/crop", ({ body }) => ({ ...ride, crop: body }));
  api.handle("delete", "/rides/{id}/crop", () => ({ ...ride, crop: null }));
  const app = await renderScreen(SCREEN, { api });
  const chart = await screen.findByLabelText(/^Speed over the ride/);
  const layout = { width: 300, height: 80 };
  fireEvent(chart.parent!.parent!.parent!, "layout", { nativeEvent: { layout } });
  return app;
}

function adjustHandle(name: string, actionName: "increment" | "decrement") {
  fireEvent(screen.getByRole("slider", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

it("saves the range that a screen reader selected, with its figures", async () => {
  const { api, onNavigate } = await renderEditor();
  adjustHandle("Start", "increment");
  adjustHandle("End", "decrement");
  expect(screen.getByLabelText("Distance 9.6 km")).toBeOnTheScreen();
  pressButton("Save crop");
  await waitFor(() => expect(onNavigate).toHaveBeenCalled());

  expect(api.listRequests("put", CROP_PATH)[0]?.body).toMatchObject({
    fromSeq: 10,
    stopSeq: 491,
    movingSeconds: 480,
  });
});

it("restores a cropped ride", async () => {
  const { api, onNavigate } = await renderEditor({ fromSeq: 0, stopSeq: 101 });
  expect(screen.getByLabelText("Distance 2.0 km")).toBeOnTheScreen();
  pressButton("Restore whole ride");
  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(api.listRequests("delete", CROP_PATH)).toHaveLength(1);
});

it("keeps the range after a failed save", async () => {
  const { api } = await renderEditor();
  api.handle("put", "/rides/{id}/crop", () => Promise.reject(createApiError(422, "invalid_crop")));
  pressButton("End earlier");
  pressButton("Save crop");
  expect(await screen.findByText(/too short to keep/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Moving time 0:08:19")).toBeOnTheScreen();
});

it("says that saving needs a connection", async () => {
  const { services } = await renderEditor();
  pressButton("End earlier");
  await act(async () => services.network.setConnected(false));
  expect(screen.getByText("Saving needs a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save crop" })).toBeDisabled();
});

it("explains that a ride must upload first", async () => {
  await renderWithRides(SCREEN, [{ id: "ride", isUploadComplete: false }]);
  expect(await screen.findByText("This ride hasn’t uploaded yet")).toBeOnTheScreen();
});
