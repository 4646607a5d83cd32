import { openSettings, sendIntent } from "expo-linking";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { createLocationService, LOCATION_TASK_NAME } from "./location";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const COORDS = {
  latitude: 37.5,
  longitude: 127,
  accuracy: 5,
  speed: 12,
  altitude: 40,
  altitudeAccuracy: 3,
};

function runTask(body: object) {
  return jest.mocked(defineTask).mock.lastCall![1](body as never);
}

function deliverLocation(coords: object) {
  return runTask({ data: { locations: [{ timestamp: 1000, coords }] }, error: null });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  ["granted", { granted: true, ios: { accuracy: "full" } }],
  ["granted", { granted: true, android: { accuracy: "fine" } }],
  ["approximate", { granted: true, ios: { accuracy: "reduced" } }],
  ["approximate", { granted: true, android: { accuracy: "coarse" } }],
  ["denied", { granted: false, status: "denied" }],
  ["undetermined", { granted: false, status: "undetermined" }],
])("reports %s for %j", async (expected, permission) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as never);

  expect(await createLocationService().getAccess()).toBe(expected);
});

it("does not prompt while location services are off", async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await createLocationService().requestAccess()).toBe("off");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("starts unpaused navigation updates with the given notification", async () => {
  await createLocationService().startUpdates({ title: "라이딩 기록 중", body: "MT-07" });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: "라이딩 기록 중" }),
    }),
  );
});

it("does not stop a task that is not registered", async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

  await createLocationService().stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it("holds fixes until a handler is set", async () => {
  const service = createLocationService();
  const handler = jest.fn();
  const task = deliverLocation(COORDS);

  service.setFixHandler(handler);
  await task;

  expect(handler).toHaveBeenCalledWith([
    { timeMs: 1000, lat: 37.5, lng: 127, accuracyM: 5, speedMps: 12, altitudeM: 40 },
  ]);
});

it("converts an unknown speed and altitude to null", async () => {
  const handler = jest.fn();
  createLocationService().setFixHandler(handler);

  await deliverLocation({ ...COORDS, speed: -1, altitudeAccuracy: -1 });

  expect(handler.mock.lastCall[0][0]).toMatchObject({ speedMps: null, altitudeM: null });
});

it("ignores a task error", async () => {
  const handler = jest.fn();
  createLocationService().setFixHandler(handler);

  await runTask({ data: null, error: { code: 0, message: "kCLErrorLocationUnknown" } });

  expect(handler).not.toHaveBeenCalled();
});

it.each([
  ["android", "background", true, "running"],
  ["android", "active", true, "registered"],
  ["ios", "background", true, "registered"],
  ["ios", "active", false, "stopped"],
] as const)("on %s, %s, registered %s: updates are %s", async (os, state, isStarted, expected) => {
  jest.replaceProperty(Platform, "OS", os);
  AppState.currentState = state;
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isStarted);
  const service = createLocationService();
  service.setFixHandler(jest.fn());
  await deliverLocation(COORDS);

  expect(await service.getUpdateStatus()).toBe(expected);
});

it("does not count updates as running when the widget started the process", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  AppState.currentState = "background";
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);

  expect(await createLocationService().getUpdateStatus()).toBe("registered");
});

it("opens Android's location switch when location is off", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await createLocationService().openSettings("off");

  expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  expect(openSettings).not.toHaveBeenCalled();
});
