import { randomUUID } from "node:crypto";

import { createFakeLocation } from "@/testing/createFakeLocation";
import { createMemoryDatabase } from "@/testing/createMemoryDatabase";
import { generateFixes } from "@/testing/generateFixes";

import { createRecorder } from "./createRecorder";
import { findActiveRide, listRidePoints } from "./localRides";
import { calculateFigures } from "./rules/statistics";

const VEHICLE = { id: "vehicle", name: "Yamaha MT-07" };
/** 20 m per second. */
const { fixes: FIXES } = generateFixes({ durationSeconds: 200, speedMps: 20 });

/** A phone on which "jiho" has recorded the first 20 s of a ride. */
async function startRecording() {
  const database = await createMemoryDatabase();
  const location = createFakeLocation();
  const hooks = { writeEvent: jest.fn(), notifyCommitted: jest.fn() };

  function launchHeadless() {
    const getNotification = () => ({ title: "", body: "" });
    const dependencies = { database, location, getNotification, reportError: jest.fn() };
    return createRecorder({ ...dependencies, createRideId: randomUUID });
  }

  async function launchApp() {
    const recorder = launchHeadless();
    recorder.setHooks(hooks);
    await recorder.setOwner("jiho");
    await recorder.restoreUpdates();
    return recorder;
  }

  const playSeconds = (first: number, last: number) =>
    location.playFixes(FIXES.slice(first, last + 1));
  const recorder = await launchApp();
  const ride = await recorder.startRide(VEHICLE);
  await playSeconds(0, 20);

  return {
    ...{ database, location, hooks, recorder, ride, launchApp, launchHeadless, playSeconds },
    readRide: () => findActiveRide(database, "jiho"),
    setReadOnly: (isReadOnly: boolean) =>
      database.executeScript(`PRAGMA query_only = ${isReadOnly}`),
  };
}

function createFigures(distanceM: number, movingSeconds: number) {
  return { distanceM: expect.closeTo(distanceM, -1), movingSeconds };
}

it("stores each fix as it arrives", async () => {
  const { readRide } = await startRecording();

  expect(await readRide()).toMatchObject({ ...createFigures(400, 20), pointCount: 21 });
});

it("excludes the distance and time of a pause", async () => {
  const { recorder, playSeconds } = await startRecording();

  await recorder.pauseRide();
  await playSeconds(21, 50);
  await recorder.resumeRide();
  await playSeconds(50, 60);

  expect(recorder.store.getState().segments).toHaveLength(2);
  expect(await recorder.finishRide()).toMatchObject(createFigures(600, 30));
});

it("stores points that give the finished ride's figures", async () => {
  const { database, location, recorder } = await startRecording();
  location.timeMs += 90_000;

  const ride = await recorder.finishRide();

  expect(ride).toMatchObject({ ...calculateFigures(await listRidePoints(database, ride.id)) });
});

it("ends a paused ride at the time of its pause", async () => {
  const { location, recorder, ride } = await startRecording();
  await recorder.pauseRide();
  location.timeMs += 3_600_000;

  expect((await recorder.finishRide()).endedAtMs).toBe(ride.startedAtMs + 20_000);
});

it("returns the active ride instead of starting a second", async () => {
  const { recorder, ride } = await startRecording();

  expect((await recorder.startRide(VEHICLE)).id).toBe(ride.id);
});

it("creates no ride when updates cannot start", async () => {
  const { location, recorder, readRide } = await startRecording();
  await recorder.discardRide();
  jest.spyOn(location, "startUpdates").mockRejectedValue(new Error("not allowed"));

  await expect(recorder.startRide(VEHICLE)).rejects.toThrow("not allowed");
  expect(await readRide()).toBeNull();
});

it("records with a fix clock that is an hour behind the device clock", async () => {
  const { location, recorder } = await startRecording();
  jest.spyOn(location, "getTimeMs").mockImplementation(() => location.timeMs + 3_600_000);

  await location.playFixes(
    FIXES.slice(21, 61).map((fix) => ({ ...fix, timeMs: fix.timeMs - 3_600_000 })),
  );

  expect(await recorder.finishRide()).toMatchObject(createFigures(1200, 60));
});

describe("hooks", () => {
  it("receive every event in order", async () => {
    const { hooks, recorder } = await startRecording();

    await recorder.pauseRide();
    await recorder.resumeRide();
    await recorder.finishRide();

    const types = hooks.notifyCommitted.mock.calls.map(([event]) => event.type);
    expect(types).toEqual(["started", "paused", "resumed", "finished"]);
  });

  it("keep the ride recording when they reject its finish", async () => {
    const { hooks, location, recorder, readRide } = await startRecording();
    hooks.writeEvent.mockRejectedValue(new Error("enqueue failed"));

    await expect(recorder.finishRide()).rejects.toThrow("enqueue failed");

    expect(await readRide()).toMatchObject({ state: "recording" });
    expect(location.updateStatus).toBe("running");
  });
});

describe("after a relaunch", () => {
  it("records with no UI and no account loaded", async () => {
    const { launchHeadless, playSeconds, readRide } = await startRecording();

    launchHeadless();
    await playSeconds(21, 40);

    expect(await readRide()).toMatchObject(createFigures(800, 40));
  });

  it.each(["stopped", "registered"] as const)(
    "excludes the downtime and reports it when updates are %s",
    async (status) => {
      const { location, launchApp, playSeconds } = await startRecording();
      location.updateStatus = status;
      location.timeMs += 100_000;

      const recorder = await launchApp();
      await playSeconds(120, 130);

      expect(recorder.store.getState()).toMatchObject({
        ride: createFigures(600, 30),
        gapMs: 100_000,
        segments: { length: 2 },
      });
    },
  );

  it("continues the segment inside a tunnel", async () => {
    const { location, recorder, launchApp, playSeconds } = await startRecording();
    location.timeMs += 90_000;
    await recorder.advanceTime();
    location.updateStatus = "registered";

    const { store } = await launchApp();
    await playSeconds(120, 130);

    expect(store.getState()).toMatchObject({
      ride: { movingSeconds: 130 },
      gapMs: null,
      segments: { length: 1 },
    });
  });

  it("pauses the ride when stopped updates cannot start again", async () => {
    const { location, launchApp, readRide } = await startRecording();
    location.updateStatus = "stopped";
    jest.spyOn(location, "startUpdates").mockRejectedValue(new Error("not allowed"));

    await launchApp();

    expect(await readRide()).toMatchObject({ state: "paused" });
  });

  it("pauses the ride when the permission is gone", async () => {
    const { location, launchApp, readRide } = await startRecording();
    location.access = "denied";

    await launchApp();

    expect(await readRide()).toMatchObject({ state: "paused" });
  });
});

describe("when a write fails", () => {
  it("reports the failure and keeps counting", async () => {
    const { recorder, playSeconds, setReadOnly } = await startRecording();

    await setReadOnly(true);
    await playSeconds(21, 30);

    expect(recorder.store.getState()).toMatchObject({
      hasWriteError: true,
      ride: createFigures(600, 30),
    });
  });

  it("stores the missed points with the next write", async () => {
    const { database, recorder, ride, playSeconds, setReadOnly } = await startRecording();
    await setReadOnly(true);
    await playSeconds(21, 30);

    await setReadOnly(false);
    await playSeconds(31, 31);

    expect(await listRidePoints(database, ride.id)).toHaveLength(32);
    expect(recorder.store.getState().hasWriteError).toBe(false);
  });
});

describe("when the account changes", () => {
  it.each([null, "mina"])("to %s, hides the ride and stops updates", async (ownerId) => {
    const { location, recorder } = await startRecording();

    await recorder.setOwner(ownerId);

    expect(recorder.store.getState()).toMatchObject({ ride: null, segments: [] });
    expect(location.updateStatus).toBe("stopped");
  });

  it("keeps the ride, paused, for its owner", async () => {
    const { recorder, ride } = await startRecording();
    await recorder.setOwner("mina");
    await recorder.startRide(VEHICLE);

    await recorder.setOwner("jiho");

    expect(recorder.store.getState().ride).toMatchObject({
      ...createFigures(400, 20),
      id: ride.id,
      state: "paused",
    });
  });
});
