import type {
  FixHandler,
  LocationAccess,
  LocationFix,
  LocationService,
  LocationUpdateStatus,
} from "@/services/location";

import { START_TIME_MS } from "./generateFixes";

export interface FakeLocation extends LocationService {
  access: LocationAccess;
  updateStatus: LocationUpdateStatus;
  timeMs: number;
  openedSettings: LocationAccess[];
  /** Moves the clock to the last fix, and delivers one batch unless updates are stopped. */
  deliverFixes(fixes: LocationFix[]): Promise<void>;
  /** Delivers each fix at its own time. */
  playFixes(fixes: readonly LocationFix[]): Promise<void>;
}

export function createFakeLocation(): FakeLocation {
  let fixHandler: FixHandler | undefined;

  const location: FakeLocation = {
    access: "granted",
    updateStatus: "stopped",
    timeMs: START_TIME_MS,
    openedSettings: [],
    getAccess: async () => location.access,
    requestAccess: async () => location.access,
    openSettings: async (access) => void location.openedSettings.push(access),
    async startUpdates() {
      location.updateStatus = "running";
    },
    async stopUpdates() {
      location.updateStatus = "stopped";
    },
    getUpdateStatus: async () => location.updateStatus,
    setFixHandler(handler) {
      fixHandler = handler;
    },
    getTimeMs: () => location.timeMs,
    async deliverFixes(fixes) {
      location.timeMs = fixes.at(-1)?.timeMs ?? location.timeMs;
      if (location.updateStatus !== "stopped") await fixHandler?.(fixes);
    },
    async playFixes(fixes) {
      for (const fix of fixes) await location.deliverFixes([fix]);
    },
  };
  return location;
}
