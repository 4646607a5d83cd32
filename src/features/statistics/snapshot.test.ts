import { createServerRide } from "@/testing/FakeRideServer";

import { getPeriod } from "./periods";
import { applyRideChange, sumBuckets, type Snapshot } from "./snapshot";

const createRide = (id: string, day: number, overrides = {}) =>
  createServerRide({
    id,
    vehicleId: "bike",
    startedAt: new Date(2027, 0, day, 9).toISOString(),
    distanceM: 1000,
    ...overrides,
  });

const UNLISTED = createRide("unlisted", 2);
const LISTED = createRide("listed", 20);
const NEW = createRide("new", 25);
const SNAPSHOT: Snapshot = {
  scope: { period: getPeriod("month", new Date(2027, 0, 1)), vehicleId: "bike" },
  buckets: ["2027-01-02", "2027-01-20"].map((firstDay) => ({
    firstDay,
    rideCount: 1,
    distanceM: 1000,
    movingSeconds: 60,
  })),
  rides: [LISTED],
  listedAfter: LISTED.startedAt,
  resolvedIds: [],
};

describe.each([
  ["a new ride", { rideId: "new", next: NEW }, 3000],
  ["a half-uploaded ride", { rideId: "listed", next: LISTED }, 2000],
  ["a crop", { rideId: "unlisted", previous: UNLISTED, next: { ...UNLISTED, distanceM: 1 } }, 1001],
  ["the deletion of a listed ride", { rideId: "listed" }, 1000],
  ["the deletion of an unlisted ride", { rideId: "unlisted", previous: UNLISTED }, 1000],
  ["the deletion of a ride newer than the totals", { rideId: "new", previous: NEW }, 2000],
  ["a move to another bike", { rideId: "listed", next: { ...LISTED, vehicleId: "other" } }, 1000],
  ["a ride of another month", { rideId: "next", next: createRide("next", 32) }, 2000],
])("%s", (_, change, expectedDistanceM) => {
  const changed = applyRideChange(SNAPSHOT, change);

  it("gives the right distance", () => {
    expect(sumBuckets(changed.buckets).distanceM).toBe(expectedDistanceM);
  });

  it("changes nothing when repeated", () => {
    expect(applyRideChange(changed, change)).toEqual(changed);
  });
});

it("does not subtract a ride that the server had already deleted", () => {
  const snapshot = { ...SNAPSHOT, resolvedIds: ["unlisted"] };
  expect(applyRideChange(snapshot, { rideId: "unlisted", previous: UNLISTED })).toBe(snapshot);
});
