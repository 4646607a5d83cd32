import { openSettings, sendIntent } from "expo-linking";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

import type { FixHandler, LocationAccess, LocationFix, LocationService } from "@/services/location";
import { colors } from "@/theme/tokens";

export const LOCATION_TASK_NAME = "ride-location";

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // AutomotiveNavigation is for vehicles that follow mapped roads, and a ride can be off-road.
  activityType: Location.ActivityType.OtherNavigation,
  // iOS defaults pausesUpdatesAutomatically to true, which stops updates at a red light.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as a negative number.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    // An unknown altitude has a negative accuracy on iOS, and is 0 with accuracy 0 on Android.
    altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
  };
}

async function readAccess(
  readPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  // iOS reports the permission as denied while location services are off, so check them first.
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  const { granted, status, ios, android } = await readPermission();
  if (!granted) return status === Location.PermissionStatus.DENIED ? "denied" : "undetermined";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "granted";
}

/** Defines the location task, so the entry point must call this while it is being evaluated. */
export function createLocationService(): LocationService {
  let setFixHandler: (handler: FixHandler) => void = () => undefined;
  const fixHandler = new Promise<FixHandler>((resolve) => {
    setFixHandler = resolve;
  });

  let hasReceivedFixes = false;

  defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      // iOS reports a lost signal as an error, and updates continue.
      if (error) return;
      hasReceivedFixes = true;
      const handleFixes = await fixHandler;
      // The system keeps the process running until this resolves.
      await handleFixes(data.locations.map(convertLocation));
    },
  );

  return {
    getAccess: () => readAccess(Location.getForegroundPermissionsAsync),
    requestAccess: () => readAccess(Location.requestForegroundPermissionsAsync),
    openSettings: (access) =>
      access === "off" && Platform.OS === "android"
        ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
        : openSettings(),
    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...UPDATE_OPTIONS,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: colors.accent,
          killServiceOnDestroy: false,
        },
      }),
    async stopUpdates() {
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
    async getUpdateStatus() {
      if (!(await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))) return "stopped";
      // The registration survives a force quit. Only Android's foreground service, which starts
      // JavaScript without a UI to deliver a fix, shows that updates have kept running. The widget
      // starts it without a UI too, but delivers none.
      const isHeadless = Platform.OS === "android" && AppState.currentState === "background";
      return isHeadless && hasReceivedFixes ? "running" : "registered";
    },
    setFixHandler,
    getTimeMs: () => Date.now(),
  };
}
