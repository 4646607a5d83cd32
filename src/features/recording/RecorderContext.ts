import { useStore } from "zustand";

import { createRequiredContext } from "@/utils/createRequiredContext";

import type { Recorder } from "./Recorder";
import type { RecorderState } from "./recorderState";

export const [RecorderContext, useRecorder] = createRequiredContext<Recorder>("RecorderContext");

export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useRecorder().store, select);
}

/** The vehicle of the signed-in account's active ride, which must not be deleted. */
export function useActiveVehicleId(): string | null {
  return useRecorderState(({ ride }) => ride?.vehicleId ?? null);
}
