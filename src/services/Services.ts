import type { Database } from "./database";
import type { Network } from "./network";
import type { SecureStorage } from "./secureStorage";

/** What the app needs from the device. The entry point creates it and hands it to `App`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  database: Database;
  network: Network;
  secureStorage: SecureStorage;
  openSettings(): Promise<void>;
  reportError(error: unknown): void;
}
