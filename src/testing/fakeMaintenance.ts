import { randomUUID } from "expo-crypto";

import type { Reminder } from "@/features/maintenance/types";

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    vehicleId: randomUUID(),
    serviceType: "chain",
    customName: "",
    intervalKm: 500,
    intervalMonths: null,
    startOn: "2026-01-31",
    startMileageKm: 12_000,
    lastService: null,
    ...overrides,
  };
}
