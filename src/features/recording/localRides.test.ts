import { createMemoryDatabase } from "@/testing/createMemoryDatabase";

import {
  deleteLocalRide,
  findActiveRide,
  findLocalRide,
  insertLocalRide,
  insertRidePoints,
  listRidePoints,
  type LocalRide,
} from "./localRides";

const RIDE: LocalRide = {
  id: "ride",
  ownerId: "jiho",
  vehicleId: "vehicle",
  vehicleName: "Yamaha MT-07",
  state: "recording",
  startedAtMs: 1_799_539_200_000,
  endedAtMs: null,
  distanceM: 12.5,
  movingSeconds: 3,
  maxSpeedKmh: 20,
  pointCount: 3,
};
const POINTS = [0, 1, 2].map((seq) => ({
  seq,
  lat: 37.5665123,
  lng: 126.9780456,
  accuracyM: 5,
  timeMs: RIDE.startedAtMs + seq * 1000,
  segment: 0,
  speedMps: null,
  altitudeM: 38,
}));

async function createDatabaseWithRide() {
  const database = await createMemoryDatabase();
  await insertLocalRide(database, RIDE);
  await insertRidePoints(database, RIDE.id, POINTS);
  return database;
}

it("returns a ride only to its owner", async () => {
  const database = await createDatabaseWithRide();

  expect(await findActiveRide(database, "jiho")).toEqual(RIDE);
  expect(await findLocalRide(database, "mina", RIDE.id)).toBeNull();
});

it("rejects a second active ride of one owner", async () => {
  const database = await createDatabaseWithRide();

  await expect(
    insertLocalRide(database, { ...RIDE, id: "second", state: "paused" }),
  ).rejects.toThrow("UNIQUE");
});

it("lists a range of points", async () => {
  const database = await createDatabaseWithRide();

  expect(await listRidePoints(database, RIDE.id, { fromSeq: 1, limit: 1 })).toEqual([POINTS[1]]);
});

it("deletes the points with their ride", async () => {
  const database = await createDatabaseWithRide();

  await deleteLocalRide(database, "jiho", RIDE.id);

  expect(await listRidePoints(database, RIDE.id)).toEqual([]);
});
