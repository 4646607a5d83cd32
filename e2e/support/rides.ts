import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { readData, type Schemas } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";
import { calculateFigures } from "@/features/recording/rules/statistics";
import { generateFixes } from "@/testing/generateFixes";

import type { Phone } from "./Phone";
import type { Rider } from "./riders";

export interface RideOptions {
  vehicle: Pick<Schemas["VehicleResponse"], "id" | "name">;
  startedAt: Date;
  durationSeconds?: number;
  /** Selects the road. */
  seed?: number;
  title?: string;
  story?: string;
}

/** Uploads a ride with one pause, as another phone would, and returns its id. */
export async function uploadRide(
  { api }: Rider,
  { vehicle, startedAt, durationSeconds = 600, seed = 1, title, story }: RideOptions,
): Promise<string> {
  const id = randomUUID();
  const params = { path: { id } };
  const { fixes } = generateFixes({
    seed,
    durationSeconds,
    speedMps: (second) =>
      15 +
      7 * Math.sin((14 * second) / durationSeconds + seed) +
      3 * Math.sin((53 * second) / durationSeconds),
  });
  const points = fixes.map((fix, seq) => ({
    ...fix,
    seq,
    segment: seq < 0.6 * durationSeconds ? 0 : 1,
    timeMs: startedAt.getTime() + seq * 1000,
  }));
  const endedAt = new Date(startedAt.getTime() + durationSeconds * 1000).toISOString();

  await readData(
    api.PUT("/rides/{id}", {
      params,
      body: {
        vehicleId: vehicle.id,
        vehicleName: vehicle.name,
        state: "finished",
        startedAt: startedAt.toISOString(),
        endedAt,
      },
    }),
  );
  for (let index = 0; index < points.length; index += LIMITS.MAX_POINTS_PER_BATCH) {
    const batch = points
      .slice(index, index + LIMITS.MAX_POINTS_PER_BATCH)
      .map(({ timeMs, ...point }) => ({ ...point, t: new Date(timeMs).toISOString() }));
    await readData(api.POST("/rides/{id}/points", { params, body: { points: batch } }));
  }
  const figures = { ...calculateFigures(points), endedAt, pointCount: points.length };
  await readData(api.POST("/rides/{id}/finish", { params, body: figures }));
  await readData(api.PATCH("/rides/{id}", { params, body: { title, story } }));
  return id;
}

export async function listServerRides({ api }: Rider): Promise<Schemas["RideResponse"][]> {
  return (await readData(api.GET("/rides"))).items;
}

export async function finishRide(phone: Phone, labels = ["Finish", "Finish ride"]): Promise<void> {
  for (const label of labels) await phone.pressButton(label);
}

export async function selectRideAction(phone: Phone, label: string, more = "More"): Promise<void> {
  await phone.pressButton(more);
  await phone.page.getByText(label, { exact: true }).last().click();
}

/** Drags a crop handle by `offsetX` points. */
export async function dragHandle({ page }: Phone, name: string, offsetX: number): Promise<void> {
  const handle = page.getByRole("slider", { name, exact: true });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`The handle "${name}" has no bounding box`);
  const { x, y, width, height } = box;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export async function failRequests(
  page: Page,
  url: RegExp,
  status: number,
  code: string,
): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({ status, json: { code }, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
}
