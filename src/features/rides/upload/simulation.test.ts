import { TextDecoder } from "node:util";

import type { Runtime } from "@/createRuntime";
import { findActiveRide } from "@/features/recording/localRides";
import { calculateFigures } from "@/features/recording/rules/statistics";
import { openMemoryConnection } from "@/testing/createMemoryDatabase";
import { createTestServices } from "@/testing/createTestServices";
import { FakeApi } from "@/testing/FakeApi";
import { TEST_VEHICLE } from "@/testing/FakeRideServer";
import { createRandom, generateFixes } from "@/testing/generateFixes";
import { createFaultyServer, waitForTicks } from "@/testing/simulation/createFaultyServer";
import { KillablePhone } from "@/testing/simulation/KillablePhone";

import { createRideCommands } from "./rideCommands";

const SEED = 20_270_110;
const RIDE_COUNT = 1000;
const ACCOUNT_IDS = ["jiho", "minseo", "hana"];

/** What the rider was told. A command that a kill interrupted may or may not have been stored. */
interface ExpectedRide {
  ownerId: string;
  minPointCount: number;
  title?: string;
  isMileageConfirmed?: boolean;
  deletion?: "requested" | "stored";
}

async function runSimulation() {
  const random = createRandom(SEED);
  const pickInteger = (limit: number) => Math.floor(random() * limit);
  jest.spyOn(Math, "random").mockImplementation(createRandom(SEED + 1));
  const server = createFaultyServer(random);
  const services = await createTestServices(new FakeApi());
  const { location, network } = services;
  const connection = await openMemoryConnection();
  await connection.executeScript("PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE");
  const phone = new KillablePhone(services, connection, server.fetch);
  const expectedRides = new Map<string, ExpectedRide>();
  let switchCount = 0;

  async function signIn(accountId: string) {
    await phone.runAction(async ({ connection: { session } }) => {
      await session.signOut();
      await session.signIn(server.issueCredentials(accountId));
    });
  }

  async function injectFaults() {
    if (random() < 0.06) phone.scheduleKill(pickInteger(25));
    if (random() < 0.05) network.setConnected(random() < 0.7);
    if (random() < 0.03) {
      switchCount += 1;
      await signIn(ACCOUNT_IDS[pickInteger(ACCOUNT_IDS.length)]!);
    }
    jest.advanceTimersByTime(pickInteger(3000));
    await waitForTicks(pickInteger(8));
  }

  /** Starts a ride, or continues the one that a kill or an account switch left active. */
  async function recordSegment({ recorder, connection: { session } }: Runtime) {
    const ownerId = session.getAccountId();
    if (!ownerId) return signIn(ACCOUNT_IDS[0]!);
    const { id } = await recorder.startRide(TEST_VEHICLE);
    const expected = expectedRides.get(id) ?? { ownerId, minPointCount: 0 };
    expectedRides.set(id, expected);
    await recorder.resumeRide();
    const { fixes } = generateFixes({ seed: pickInteger(1000), durationSeconds: 6, speedMps: 20 });
    const startMs = location.timeMs + 1000;
    await location.deliverFixes(
      fixes.map((fix, index) => ({ ...fix, timeMs: startMs + index * 1000 })),
    );
    if (random() < 0.3) await recorder.pauseRide();
    expected.minPointCount = (await findActiveRide(phone.connection, ownerId))!.pointCount;
  }

  async function endRide({ recorder, connection: { session } }: Runtime, canDiscard = true) {
    const ride = await findActiveRide(phone.connection, session.getAccountId() ?? "");
    if (!ride) return undefined;
    // A kill can store a start whose call never resolved.
    const expected = expectedRides.get(ride.id) ?? { ownerId: ride.ownerId, minPointCount: 0 };
    expectedRides.set(ride.id, expected);
    if (!canDiscard || random() > 0.03) return (await recorder.finishRide()).id;
    expected.deletion = "requested";
    await recorder.discardRide();
    expected.deletion = "stored";
  }

  async function changeRide({ uploadQueue, connection: { session } }: Runtime, rideId: string) {
    const expected = expectedRides.get(rideId)!;
    if (session.getAccountId() !== expected.ownerId) return;
    const commands = createRideCommands(uploadQueue, expected.ownerId, rideId);
    if (random() < 0.3) {
      await commands.editRide([{ title: "Draft" }, { title: `Ride ${rideId}` }]);
      expected.title = `Ride ${rideId}`;
    }
    if (random() < 0.3) {
      await commands.confirmMileage({ vehicle: TEST_VEHICLE, distanceM: 0 });
      expected.isMileageConfirmed = true;
    }
    if (random() < 0.05) {
      expected.deletion = "requested";
      await commands.deleteRide();
      expected.deletion = "stored";
    }
  }

  while (expectedRides.size < RIDE_COUNT) {
    await phone.runAction(recordSegment);
    await injectFaults();
    const rideId = await phone.runAction(endRide);
    await injectFaults();
    if (rideId) await phone.runAction((app) => changeRide(app, rideId));
    await injectFaults();
  }

  phone.scheduleKill(Infinity);
  server.hasFaults = false;
  await waitForTicks(10);
  for (const accountId of ACCOUNT_IDS) {
    await signIn(accountId);
    network.setConnected(true);
    await phone.runAction(async (app) => {
      await endRide(app, false);
      await app.uploadQueue.reloadItems();
      await app.uploadQueue.waitUntilIdle();
    });
  }
  phone.stop();
  return { phone, server, expectedRides: [...expectedRides], switchCount };
}

describe(`${RIDE_COUNT} rides under kills, lost messages, 5xx, expired tokens and account switches`, () => {
  let result: Awaited<ReturnType<typeof runSimulation>>;
  const getServerRide = (rideId: string) => result.server.rideServer.rides.get(rideId);
  const listKeptRides = () =>
    result.expectedRides
      .filter(([, expected]) => !expected.deletion)
      .map(([rideId, expected]) => ({ expected, stored: getServerRide(rideId)! }));

  beforeAll(async () => {
    // sql.js decodes every column with it, and Expo's polyfill takes a third of the run.
    Object.assign(globalThis, { TextDecoder });
    jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });
    result = await runSimulation();
    jest.useRealTimers();
  }, 300_000);

  it("meets every kind of fault many times", () => {
    const counts = [
      result.phone.killCount,
      result.switchCount,
      ...Object.values(result.server.faultCounts),
    ];
    expect(Math.min(...counts)).toBeGreaterThan(50);
  });

  it("loses no ride", () => {
    expect(listKeptRides().filter(({ stored }) => !stored?.ride.isUploadComplete)).toEqual([]);
  });

  it("loses and doubles no point", () => {
    for (const { expected, stored } of listKeptRides()) {
      const points = [...stored.points.values()].map((point) => ({
        accuracyM: null,
        speedMps: null,
        altitudeM: null,
        ...point,
        timeMs: Date.parse(point.t),
      }));
      expect(points.length).toBeGreaterThanOrEqual(expected.minPointCount);
      expect(calculateFigures(points).distanceM).toBeCloseTo(stored.ride.distanceM);
    }
  });

  it("creates no ride that was not recorded", () => {
    const recordedIds = new Set(result.expectedRides.map(([rideId]) => rideId));
    expect([...result.server.rideServer.rides.keys()].filter((id) => !recordedIds.has(id))).toEqual(
      [],
    );
  });

  it("gives no ride to another account", () => {
    expect(
      listKeptRides().filter(({ expected, stored }) => stored.ownerId !== expected.ownerId),
    ).toEqual([]);
  });

  it("applies the last edit and the mileage confirmation", () => {
    for (const { expected, stored } of listKeptRides()) {
      if (expected.title) expect(stored.ride.title).toBe(expected.title);
      if (expected.isMileageConfirmed) expect(stored.ride.mileageStatus).toBe("added");
    }
  });

  it("restores no deleted ride", () => {
    const deletedRides = result.expectedRides.filter(([, { deletion }]) => deletion === "stored");
    expect(deletedRides.filter(([rideId]) => getServerRide(rideId))).toEqual([]);
  });

  it("leaves nothing on the phone", async () => {
    for (const table of ["upload_items", "local_rides", "local_ride_points"]) {
      expect(await result.phone.connection.selectAll(`SELECT * FROM ${table}`)).toEqual([]);
    }
  });

  it("reports no unexpected error", () => {
    expect(result.phone.services.reportError).not.toHaveBeenCalled();
  });
});
