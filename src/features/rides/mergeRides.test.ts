import { ApiError } from "@/api/errors";
import { createServerRide } from "@/testing/FakeRideServer";

import { mergeRides } from "./mergeRides";
import { RIDE_ITEM_KINDS } from "./upload/rideItems";

const RIDE = createServerRide({ id: "ride-1", vehicleId: "mt-07", title: "Namsan" });

function createItem(kind: string, payload: unknown = null, refusal: ApiError | null = null) {
  return { id: 1, ownerId: "jiho", subjectId: RIDE.id, kind, payload, refusal };
}

it("sorts newest first whatever the precision of the timestamps", () => {
  const rides = [
    createServerRide({ id: "older", startedAt: "2027-01-10T00:00:00Z" }),
    createServerRide({ id: "newer", startedAt: "2027-01-10T00:00:00.500Z" }),
  ];
  expect(mergeRides(rides, []).map(({ id }) => id)).toEqual(["newer", "older"]);
});

it("prefers the local ride to the server's incomplete copy", () => {
  const item = createItem(RIDE_ITEM_KINDS.recording, {
    id: RIDE.id,
    startedAtMs: 0,
    endedAtMs: 1,
    distanceM: 500,
  });
  expect(mergeRides([RIDE], [item])).toMatchObject([{ distanceM: 500, isLocal: true }]);
});

it("applies the last queued edit", () => {
  const items = ["First", "Second"].map((title) => createItem(RIDE_ITEM_KINDS.edit, { title }));
  expect(mergeRides([RIDE], items)).toMatchObject([{ title: "Second", uploadState: "waiting" }]);
});

it("moves a ride between filters with a queued change of vehicle", () => {
  const items = [createItem(RIDE_ITEM_KINDS.edit, { vehicleId: "pcx", vehicleName: "Honda PCX" })];
  expect(["mt-07", "pcx"].map((id) => mergeRides([RIDE], items, id).length)).toEqual([0, 1]);
});

it("hides a ride whose deletion is queued", () => {
  expect(mergeRides([RIDE], [createItem(RIDE_ITEM_KINDS.deletion)])).toEqual([]);
});

it("shows a ride again when its deletion is refused", () => {
  const item = createItem(RIDE_ITEM_KINDS.deletion, null, new ApiError(403, "forbidden"));
  expect(mergeRides([RIDE], [item])).toMatchObject([{ uploadState: "refused" }]);
});
