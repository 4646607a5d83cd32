import type { DateTimePickerOptions } from "@/services/dateTimePicker";
import type { Network } from "@/services/network";
import type { PhotoService } from "@/services/photos";
import type { SecureStorage } from "@/services/secureStorage";
import type { Services } from "@/services/Services";
import type { WidgetContent } from "@/services/widget";

import { createFakeLinks, type FakeLinks } from "./createFakeLinks";
import { createFakeLocation, type FakeLocation } from "./createFakeLocation";
import { createFakePhotoService } from "./createFakePhotoService";
import { createMemoryDatabase } from "./createMemoryDatabase";
import { FAKE_API_URL, type FakeApi } from "./FakeApi";
import { FakeSocketServer } from "./FakeSocketServer";

export interface FakeNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(api: FakeApi): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    fetch: (request, options) =>
      isConnected ? api.fetch(request, options) : Promise.reject(new TypeError("No connection")),
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

export interface TestServices extends Services, FakeLinks {
  updateWidget: jest.Mock<Promise<void>, [WidgetContent]>;
  location: FakeLocation;
  network: FakeNetwork;
  /** `open` resolves to null until a test mocks the picked value. */
  dateTimePicker: {
    kind: "dialog";
    open: jest.Mock<Promise<Date | null>, [DateTimePickerOptions]>;
  };
  socketServer: FakeSocketServer;
  photos: jest.Mocked<PhotoService>;
}

/** One fake phone. Rendering twice with the same services simulates a relaunch. */
export async function createTestServices(api: FakeApi): Promise<TestServices> {
  const socketServer = new FakeSocketServer();
  return {
    apiUrl: FAKE_API_URL,
    database: await createMemoryDatabase(),
    MapView: null,
    location: createFakeLocation(),
    network: createFakeNetwork(api),
    photos: createFakePhotoService(),
    socketServer,
    openSocket: socketServer.openSocket,
    dateTimePicker: { kind: "dialog", open: jest.fn().mockResolvedValue(null) },
    secureStorage: createMemorySecureStorage(),
    ...createFakeLinks(),
    updateWidget: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    reportError: jest.fn(),
  };
}
