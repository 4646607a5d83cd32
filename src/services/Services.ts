import type { Database } from "./database";
import type { DateTimePicker } from "./dateTimePicker";
import type { SubscribeToLinks } from "./links";
import type { LocationService } from "./location";
import type { MapView } from "./map";
import type { Network } from "./network";
import type { PhotoService } from "./photos";
import type { SecureStorage } from "./secureStorage";
import type { OpenSocket } from "./socket";
import type { UpdateWidget } from "./widget";

/** What the app needs from the device. The entry point creates it and hands it to `App`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  database: Database;
  dateTimePicker: DateTimePicker;
  location: LocationService;
  /** Null without a Google Maps key: routes are then drawn without tiles. */
  MapView: MapView | null;
  network: Network;
  photos: PhotoService;
  openSocket: OpenSocket;
  secureStorage: SecureStorage;
  subscribeToLinks: SubscribeToLinks;
  updateWidget: UpdateWidget;
  openSettings(): Promise<void>;
  /** Opens an http or https URL in the browser, and rejects any other. */
  openUrl(url: string): Promise<void>;
  reportError(error: unknown): void;
}
