import { expect } from "@playwright/test";

import { ROUTE_STROKES } from "@/theme/routeStyle";

import { holdPosition } from "./location";
import type { Phone } from "./Phone";
import type { Rider } from "./riders";
import { createVehicle } from "./vehicles";

const DISTANCE_TOLERANCE_KM = 0.03;

/** Gives `rider` a vehicle and starts a ride from Home, standing still. */
export async function startRide(phone: Phone, rider: Rider): Promise<void> {
  await createVehicle(rider);
  await phone.launch(rider);
  await holdPosition(phone);
  await phone.pressButton("Start ride");
  await expect(phone.getButton("Pause")).toBeVisible();
}

export async function expectDistanceKm(phone: Phone, expectedKm: number): Promise<void> {
  await expect(async () => {
    const text = await phone.page.getByTestId("live-distance").innerText();
    const distanceKm = Number(/[\d.]+/.exec(text)?.[0]);
    expect(Math.abs(distanceKm - expectedKm), text).toBeLessThan(DISTANCE_TOLERANCE_KM);
  }).toPass({ timeout: 15_000 });
}

/** Counts the separate lines that the live map draws. */
export async function expectSegmentCount(phone: Phone, expectedCount: number): Promise<void> {
  const lines = phone.page
    .getByRole("img", { name: "Route map" })
    .locator(`path[stroke="${ROUTE_STROKES.at(-1)?.color}"]`);
  await expect
    .poll(() =>
      lines.evaluateAll((paths) =>
        paths.flatMap((path) => path.getAttribute("d")?.match(/M/g) ?? []),
      ),
    )
    .toHaveLength(expectedCount);
}
