import type { StoreApi } from "zustand";

import type { SqlExecutor } from "@/services/database";

import type { LocalRide } from "./localRides";
import type { RecorderState } from "./recorderState";

export interface RideEvent {
  type: "started" | "paused" | "resumed" | "finished" | "discarded";
  /** The ride after the event. The rows of a discarded ride are deleted in the same transaction. */
  ride: LocalRide;
}

/** How the composition root connects the recorder to the upload queue. */
export interface RideEventHooks {
  /** Runs inside the transaction that stores `event`; a rejection rolls the event back. */
  writeEvent(transaction: SqlExecutor, event: RideEvent): Promise<void>;
  /** Runs after that transaction has committed. */
  notifyCommitted(event: RideEvent): void;
}

export interface RideVehicle {
  id: string;
  name: string;
}

/** Calls run one at a time. A rejected call leaves the ride as it was. */
export interface Recorder {
  /** Mirrors the signed-in account's active ride for the screens. */
  store: StoreApi<RecorderState>;
  /** Must be called before `setOwner`. Recording fixes needs neither. */
  setHooks(hooks: RideEventHooks): void;
  /** Loads the account's active ride. Another account's recording ride is paused and GPS stops. */
  setOwner(ownerId: string | null): Promise<void>;
  /** Resolves to the account's active ride when it already has one. */
  startRide(vehicle: RideVehicle): Promise<LocalRide>;
  pauseRide(): Promise<void>;
  resumeRide(): Promise<void>;
  finishRide(): Promise<LocalRide>;
  discardRide(): Promise<void>;
  dismissGap(): Promise<void>;
  /** Advances the moving time between fixes, and retries a failed write. Never rejects. */
  advanceTime(): Promise<void>;
  /** Restarts a recording ride's updates, or pauses it when they cannot run. */
  restoreUpdates(): Promise<void>;
}
