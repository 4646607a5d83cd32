/** One position as the device reported it. `null` means that the device gave no value. */
export interface LocationFix {
  timeMs: number;
  lat: number;
  lng: number;
  accuracyM: number | null;
  speedMps: number | null;
  altitudeM: number | null;
}

/** Only `granted` can record: approximate positions fail the accuracy limit on every fix. */
export type LocationAccess = "granted" | "undetermined" | "denied" | "approximate" | "off";

/**
 * What a launch knows about updates that an earlier launch started. `registered` means that the
 * system has restored them, and that they may have been stopped while the app was not running.
 */
export type LocationUpdateStatus = "running" | "registered" | "stopped";

/** The text of Android's foreground-service notification. */
export interface LocationNotification {
  title: string;
  body: string;
}

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt when the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  openSettings(access: LocationAccess): Promise<void>;
  /** Starts updates that continue in the background. Android requires a visible app. */
  startUpdates(notification: LocationNotification): Promise<void>;
  stopUpdates(): Promise<void>;
  getUpdateStatus(): Promise<LocationUpdateStatus>;
  /** Fixes that arrive before a handler is set wait for it. */
  setFixHandler(handler: FixHandler): void;
  /** The time in milliseconds on the clock that stamps fixes. */
  getTimeMs(): number;
}
