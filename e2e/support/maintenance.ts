import { randomUUID } from "node:crypto";

import { readData, type Schemas } from "@/api/client";

import type { Rider } from "./riders";

const DAY_MS = 86_400_000;

/** A calendar date in the test browser's time zone. */
export function getDateDaysAgo(dayCount: number): string {
  const date = new Date(Date.now() - dayCount * DAY_MS);
  return date.toLocaleDateString("sv-SE", { timeZone: "Asia/Seoul" });
}

function buildParams(vehicleId: string): { path: { id: string; recordId: string } } {
  return { path: { id: vehicleId, recordId: randomUUID() } };
}

export async function createServiceEntry(
  { api }: Rider,
  vehicleId: string,
  body: Schemas["ServiceEntryRequest"],
): Promise<void> {
  const params = buildParams(vehicleId);
  await readData(api.PUT("/vehicles/{id}/service-entries/{recordId}", { params, body }));
}

export async function createFuelEntry(
  { api }: Rider,
  vehicleId: string,
  body: Schemas["FuelEntryRequest"],
): Promise<void> {
  const params = buildParams(vehicleId);
  await readData(api.PUT("/vehicles/{id}/fuel-entries/{recordId}", { params, body }));
}

export async function createReminder(
  { api }: Rider,
  vehicleId: string,
  body: Schemas["ReminderRequest"],
): Promise<void> {
  const params = buildParams(vehicleId);
  await readData(api.PUT("/vehicles/{id}/reminders/{recordId}", { params, body }));
}
