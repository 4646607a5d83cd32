import type { FixHandler, LocationFix, LocationService } from "@/services/location";

import { openSettings } from "../settings";
import { advanceRider, measureFix, moveRider } from "./rider";
import { locationStore, receiverStore } from "./stores";

const FIX_INTERVAL_MS = 1000;
const DELIVERY_INTERVAL_MS = 200;
const ACCURACIES_M = { good: 5, weak: 20 };
/** A page that was closed for longer than this was not restarted but quit. */
const MAX_RESTART_MS = 60_000;
const SIMULATED_DOWNTIME = { durationMs: 180_000, distanceM: 600 };

function getTimeMs(): number {
  return Date.now() + receiverStore.getState().clockOffsetMs;
}

function getRemainingM(odometerM: number): number {
  return Math.max(0, (locationStore.getState().stopAtM ?? Infinity) - odometerM);
}

function applyRestart(): void {
  const { isRunning, rider, clockOffsetMs, lastFixTimeMs } = receiverStore.getState();
  if (isRunning && locationStore.getState().stopsOnRestart) {
    receiverStore.setState({
      isRunning: false,
      rider: moveRider(rider, SIMULATED_DOWNTIME.distanceM),
      clockOffsetMs: clockOffsetMs + SIMULATED_DOWNTIME.durationMs,
    });
  } else if (getTimeMs() - lastFixTimeMs > MAX_RESTART_MS) {
    receiverStore.setState({ isRunning: false });
  }
}

function applySkip(): void {
  const { skippedM } = locationStore.getState();
  const { rider, appliedSkipM } = receiverStore.getState();
  if (skippedM === appliedSkipM) return;
  receiverStore.setState({
    rider: moveRider(rider, skippedM - appliedSkipM),
    appliedSkipM: skippedM,
  });
}

/** On a phone, access changes in Settings. AppState follows the page's visibility here. */
function simulateReturnToApp(): void {
  Object.defineProperty(document, "visibilityState", { value: "hidden", configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));
  Reflect.deleteProperty(document, "visibilityState");
  document.dispatchEvent(new Event("visibilitychange"));
}

/** Advances the phone's clock at the playback rate, and returns the fixes that became due. */
function takeDueFixes(): LocationFix[] {
  const { access, movement, signal, playbackRate } = locationStore.getState();
  let { rider, lastFixTimeMs, clockOffsetMs } = receiverStore.getState();
  if (getRemainingM(rider.odometerM) > 0) {
    clockOffsetMs += DELIVERY_INTERVAL_MS * (playbackRate - 1);
  }

  const fixes: LocationFix[] = [];
  while (lastFixTimeMs + FIX_INTERVAL_MS <= Date.now() + clockOffsetMs) {
    lastFixTimeMs += FIX_INTERVAL_MS;
    rider = advanceRider(rider, movement, getRemainingM(rider.odometerM));
    if (signal !== "tunnel" && access === "granted") {
      fixes.push(measureFix(rider, lastFixTimeMs, ACCURACIES_M[signal]));
    }
  }
  receiverStore.setState({ rider, lastFixTimeMs, clockOffsetMs });
  return fixes;
}

/** Like a phone's location task, it keeps running across a restart and delivers the missed fixes. */
export function createPreviewLocation(): LocationService {
  applyRestart();

  locationStore.subscribe(({ access }, previous) => {
    applySkip();
    if (access !== previous.access) simulateReturnToApp();
  });

  async function deliverFixes(handleFixes: FixHandler): Promise<void> {
    const fixes = receiverStore.getState().isRunning ? takeDueFixes() : [];
    if (fixes.length > 0) await handleFixes(fixes);
    setTimeout(() => void deliverFixes(handleFixes), DELIVERY_INTERVAL_MS);
  }

  return {
    getAccess: async () => locationStore.getState().access,
    requestAccess: async () => locationStore.getState().access,
    openSettings,
    async startUpdates() {
      const { isRunning, rider } = receiverStore.getState();
      if (isRunning) return;
      receiverStore.setState({
        isRunning: true,
        rider: { ...rider, speedMps: 0 },
        lastFixTimeMs: getTimeMs(),
      });
    },
    stopUpdates: async () => receiverStore.setState({ isRunning: false }),
    getUpdateStatus: async () => (receiverStore.getState().isRunning ? "running" : "stopped"),
    setFixHandler: (handler) => void deliverFixes(handler),
    getTimeMs,
  };
}
