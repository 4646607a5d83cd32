import type { Services } from "@/services/Services";

import { API_URL } from "../apiUrl";
import { openUrl } from "./browser";
import { openPreviewDatabase } from "./database";
import { dateTimePicker } from "./dateTimePicker";
import { FakeMapView } from "./FakeMapView";
import { subscribeToLinks } from "./links";
import { createPreviewLocation } from "./location/createPreviewLocation";
import { network } from "./network";
import { photoService } from "./photos";
import { secureStorage } from "./secureStorage";
import { openSettings } from "./settings";
import { openSocket } from "./socket";
import { updateWidget } from "./widget";

export async function createPreviewServices(): Promise<Services> {
  return {
    apiUrl: API_URL,
    database: await openPreviewDatabase(),
    MapView: FakeMapView,
    location: createPreviewLocation(),
    network,
    photos: photoService,
    openSocket,
    dateTimePicker,
    secureStorage,
    subscribeToLinks,
    updateWidget,
    openSettings,
    openUrl,
    reportError: (error) => console.error(error),
  };
}
