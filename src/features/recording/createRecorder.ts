import { createStore } from "zustand";

import type { Database, SqlExecutor } from "@/services/database";
import type { LocationFix, LocationNotification, LocationService } from "@/services/location";
import { migrateDatabase } from "@/storage/migrateDatabase";

import { type ActiveRide, applyStep, loadActiveRide, writeActiveRide } from "./activeRide";
import { EMPTY_ROUTE } from "./liveRoute";
import {
  deleteLocalRide,
  findActiveRide,
  findRecordingRide,
  insertLocalRide,
  type LocalRide,
} from "./localRides";
import type { Recorder, RideEvent, RideEventHooks, RideVehicle } from "./Recorder";
import { createRecorderState, IDLE_STATE } from "./recorderState";
import {
  addFixes,
  finishSession,
  getFigures,
  interruptSession,
  pauseSession,
  resumeSession,
  startSession,
} from "./rules/rideSession";

/** With `advanceTime` called every second, a kill loses at most 5 s of moving time. */
const CHECKPOINT_INTERVAL_MS = 4000;
/** Restored updates count as stopped when the app has not run for longer than this. */
const MAX_DOWNTIME_MS = 30_000;

interface RecorderDependencies {
  database: Database;
  location: LocationService;
  createRideId(): string;
  getNotification(vehicleName: string): LocationNotification;
  reportError(error: unknown): void;
}

/** Starts taking fixes at once, with no UI and no signed-in account. Create one per process. */
export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { database, location, createRideId, getNotification, reportError } = dependencies;
  const store = createStore(() => IDLE_STATE);
  let hooks: RideEventHooks | null = null;
  let ownerId: string | null = null;
  let active: ActiveRide | null = null;
  let isLoaded = false;
  let hasWriteError = false;
  let savedAtMs = 0;
  let pendingFixes: LocationFix[] = [];
  let lastCall: Promise<unknown> = Promise.resolve();

  function publishState(): void {
    const owned = active?.ride.ownerId === ownerId ? active : null;
    store.setState(owned ? createRecorderState(owned, hasWriteError) : IDLE_STATE);
  }

  function enqueueCall<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(loadOnce).then(call).finally(publishState);
    lastCall = result.catch(() => undefined);
    return result;
  }

  async function loadOnce(): Promise<void> {
    if (isLoaded) return;
    await migrateDatabase(database);
    const ride = await findRecordingRide(database);
    if (ride) {
      active = await loadActiveRide(database, ride);
      const status = await location.getUpdateStatus();
      const nowMs = location.getTimeMs();
      const downtimeMs = nowMs - active.session.clock.deviceTimeMs;
      if (status === "stopped" || (status === "registered" && downtimeMs > MAX_DOWNTIME_MS)) {
        await saveProgress(applyStep(active, interruptSession(active.session, nowMs)));
      }
    }
    isLoaded = true;
  }

  function markSaved(saved: ActiveRide): void {
    active = { ...saved, unsavedPoints: [] };
    hasWriteError = false;
    savedAtMs = saved.session.clock.deviceTimeMs;
  }

  /** After a failed write, `next` stays in memory and the next write includes its points. */
  async function saveProgress(next: ActiveRide): Promise<void> {
    active = next;
    try {
      await database.runTransaction((transaction) => writeActiveRide(transaction, next));
      markSaved(next);
    } catch (error) {
      if (!hasWriteError) reportError(error);
      hasWriteError = true;
    }
  }

  async function commitEvent(
    type: RideEvent["type"],
    next: ActiveRide,
    write: (transaction: SqlExecutor, next: ActiveRide) => Promise<void> = writeActiveRide,
  ): Promise<LocalRide> {
    const event = { type, ride: next.ride };
    await database.runTransaction(async (transaction) => {
      await write(transaction, next);
      await hooks?.writeEvent(transaction, event);
    });
    markSaved(next);
    if (type === "finished" || type === "discarded") active = null;
    hooks?.notifyCommitted(event);
    return next.ride;
  }

  function getRecordingRide(): ActiveRide | null {
    return active?.ride.state === "recording" ? active : null;
  }

  function getOwnedRide(): ActiveRide {
    if (active?.ride.ownerId !== ownerId) throw new Error(`owner ${ownerId} has no active ride`);
    return active;
  }

  /** Runs `call`, and then stops updates unless the signed-in account is recording. */
  function enqueueCommand<Result>(call: () => Promise<Result>): Promise<Result> {
    return enqueueCall(async () => {
      try {
        await loadOwnerRide();
        return await call();
      } finally {
        const isRecording = getRecordingRide()?.ride.ownerId === ownerId;
        if (!isRecording) await location.stopUpdates().catch(reportError);
      }
    });
  }

  async function loadOwnerRide(): Promise<void> {
    if (active?.ride.ownerId === ownerId) return;
    const recording = getRecordingRide();
    if (recording) await pauseRide(recording);
    const ride = ownerId === null ? null : await findActiveRide(database, ownerId);
    active = ride && (await loadActiveRide(database, ride));
  }

  async function startRide(vehicle: RideVehicle): Promise<LocalRide> {
    if (ownerId === null) throw new Error("startRide needs a signed-in ownerId, got null");
    if (active) return active.ride;

    const session = startSession(location.getTimeMs());
    const ride: LocalRide = {
      ...getFigures(session),
      id: createRideId(),
      ownerId,
      vehicleId: vehicle.id,
      vehicleName: vehicle.name,
      state: "recording",
      startedAtMs: session.clock.deviceTimeMs,
      endedAtMs: null,
      pointCount: 0,
    };
    await location.startUpdates(getNotification(vehicle.name));
    const started = { ride, session, route: EMPTY_ROUTE, unsavedPoints: [] };
    return commitEvent("started", started, async (transaction) => {
      await insertLocalRide(transaction, ride);
      await writeActiveRide(transaction, started);
    });
  }

  async function pauseRide(current: ActiveRide): Promise<void> {
    if (current.ride.state === "paused") return;
    const step = pauseSession(current.session, location.getTimeMs());
    await commitEvent("paused", applyStep(current, step));
  }

  async function resumeRide(current: ActiveRide): Promise<void> {
    if (current.ride.state === "recording") return;
    const step = resumeSession(current.session, location.getTimeMs());
    await location.startUpdates(getNotification(current.ride.vehicleName));
    await commitEvent("resumed", applyStep(current, step));
  }

  function finishRide(current: ActiveRide): Promise<LocalRide> {
    const step = finishSession(current.session, location.getTimeMs());
    return commitEvent("finished", applyStep(current, step));
  }

  async function discardRide(current: ActiveRide): Promise<void> {
    await commitEvent("discarded", current, (transaction, { ride }) =>
      deleteLocalRide(transaction, ride.ownerId, ride.id),
    );
  }

  async function restoreUpdates(): Promise<void> {
    const recording = getRecordingRide();
    if (!recording) return;
    if ((await location.getAccess()) !== "granted") return pauseRide(recording);
    try {
      await location.startUpdates(getNotification(recording.ride.vehicleName));
    } catch (error) {
      if ((await location.getUpdateStatus()) !== "stopped") throw error;
      reportError(error);
      await pauseRide(recording);
    }
  }

  async function recordPendingFixes(): Promise<void> {
    const fixes = pendingFixes;
    pendingFixes = [];
    const recording = getRecordingRide();
    if (!recording) return fixes.length > 0 ? location.stopUpdates() : undefined;

    const nowMs = location.getTimeMs();
    const next = applyStep(recording, addFixes(recording.session, fixes, nowMs));
    const isCheckpointDue = Math.abs(nowMs - savedAtMs) >= CHECKPOINT_INTERVAL_MS;
    if (fixes.length > 0 || isCheckpointDue) await saveProgress(next);
    else active = next;
  }

  location.setFixHandler((fixes) => {
    pendingFixes = pendingFixes.concat(fixes);
    return enqueueCall(recordPendingFixes).catch(reportError);
  });

  return {
    store,
    setHooks(value) {
      hooks = value;
    },
    setOwner(value) {
      ownerId = value;
      publishState();
      return enqueueCommand(async () => undefined);
    },
    startRide: (vehicle) => enqueueCommand(() => startRide(vehicle)),
    pauseRide: () => enqueueCommand(() => pauseRide(getOwnedRide())),
    resumeRide: () => enqueueCommand(() => resumeRide(getOwnedRide())),
    finishRide: () => enqueueCommand(() => finishRide(getOwnedRide())),
    discardRide: () => enqueueCommand(() => discardRide(getOwnedRide())),
    restoreUpdates: () => enqueueCommand(restoreUpdates),
    dismissGap: () =>
      enqueueCommand(() => {
        const current = getOwnedRide();
        return saveProgress({ ...current, session: { ...current.session, gapMs: null } });
      }),
    async advanceTime() {
      if (getRecordingRide()) await enqueueCall(recordPendingFixes).catch(reportError);
    },
  };
}
