import type { LocationAccess } from "@/services/location";

import { createDeviceStore } from "../createDeviceStore";
import { INITIAL_RIDER, type Movement, type RiderState } from "./rider";

export interface LocationSettings {
  access: LocationAccess;
  movement: Movement;
  signal: "good" | "weak" | "tunnel";
  playbackRate: number;
  /** The odometer value at which the rider stops and the clock returns to real time. */
  stopAtM: number | null;
  /** The total distance that the rider has been moved by hand. */
  skippedM: number;
  /** Whether a restart finds that the system had stopped location updates. */
  stopsOnRestart: boolean;
}

export interface ReceiverState {
  isRunning: boolean;
  rider: RiderState;
  appliedSkipM: number;
  /** How far fast playback has moved the phone's clock ahead of real time. */
  clockOffsetMs: number;
  lastFixTimeMs: number;
}

// The controls write the first store and the phone writes the second, so neither undoes the other.
export const locationStore = createDeviceStore<LocationSettings>("location", {
  access: "granted",
  movement: "ride",
  signal: "good",
  playbackRate: 1,
  stopAtM: null,
  skippedM: 0,
  stopsOnRestart: false,
});

export const receiverStore = createDeviceStore<ReceiverState>("receiver", {
  isRunning: false,
  rider: INITIAL_RIDER,
  appliedSkipM: 0,
  clockOffsetMs: 0,
  lastFixTimeMs: 0,
});
