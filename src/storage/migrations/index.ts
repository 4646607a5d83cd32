import { CREATE_KEY_VALUES } from "./createKeyValues";
import { CREATE_LOCAL_PHOTOS } from "./createLocalPhotos";
import { CREATE_LOCAL_RIDES } from "./createLocalRides";
import { CREATE_UPLOAD_ITEMS } from "./createUploadItems";

/** Append only: `PRAGMA user_version` stores how many of these a phone has applied. */
export const MIGRATIONS: readonly string[] = [
  CREATE_KEY_VALUES,
  CREATE_LOCAL_RIDES,
  CREATE_UPLOAD_ITEMS,
  CREATE_LOCAL_PHOTOS,
];
