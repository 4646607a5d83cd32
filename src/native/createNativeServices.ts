import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { openDatabaseSync } from "expo-sqlite";
import { Platform } from "react-native";

import type { Services } from "@/services/Services";

import { openUrl } from "./browser";
import { startCrashReporting } from "./crashReporting";
import { DATABASE_NAME, wrapSqliteDatabase } from "./database";
import { androidDateTimePicker, iosDateTimePicker } from "./dateTimePicker";
import { GoogleMapView } from "./GoogleMapView";
import { subscribeToLinks } from "./links";
import { createLocationService } from "./location";
import { createNetwork } from "./network";
import { photoService } from "./photos";
import { secureStorage } from "./secureStorage";
import { openSocket } from "./socket";
import { startWidget } from "./widget/startWidget";

/** The `extra` section of app.config.ts. */
interface BuildSettings {
  apiUrl?: string;
  sentryDsn?: string;
  hasMapsKey: { android: boolean; ios: boolean };
}

export function createNativeServices(): Services {
  const settings = Constants.expoConfig?.extra as BuildSettings;
  const reportError = startCrashReporting(settings.sentryDsn);
  if (!settings.apiUrl) throw new Error("HAIRPIN_API_URL was not set when the app was built");

  const sqlite = openDatabaseSync(DATABASE_NAME);
  // secure_delete overwrites removed rows, so that a deleted route cannot be read from the file.
  sqlite.execSync("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON");
  const database = wrapSqliteDatabase(sqlite);

  return {
    apiUrl: settings.apiUrl,
    database,
    // The Google Maps SDK crashes without a key.
    MapView: Platform.select(settings.hasMapsKey) ? GoogleMapView : null,
    location: createLocationService(),
    network: createNetwork(),
    photos: photoService,
    openSocket,
    dateTimePicker: Platform.OS === "android" ? androidDateTimePicker : iosDateTimePicker,
    secureStorage,
    subscribeToLinks,
    updateWidget: startWidget(database),
    openSettings,
    openUrl,
    reportError,
  };
}
