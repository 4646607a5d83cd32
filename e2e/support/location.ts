import { expect } from "@playwright/test";

import type { LocationSettings, ReceiverState } from "../../dev/preview/device/location/stores";
import type { Phone } from "./Phone";

export async function setLocation(
  phone: Phone,
  settings: Partial<LocationSettings>,
): Promise<void> {
  await phone.setDeviceState("location", settings);
}

async function getOdometerM(phone: Phone): Promise<number> {
  return (await phone.getDeviceState<ReceiverState>("receiver")).rider.odometerM;
}

/** Keeps the rider still. Call it before starting a ride whose distance the test asserts. */
export async function holdPosition(phone: Phone): Promise<void> {
  await setLocation(phone, { stopAtM: await getOdometerM(phone) });
}

/** Travels `distanceM` at fast playback while a ride is recording, and stops there. */
export async function travelDistance(
  phone: Phone,
  distanceM: number,
  movement: LocationSettings["movement"] = "ride",
): Promise<void> {
  const stopAtM = (await getOdometerM(phone)) + distanceM;
  await setLocation(phone, { movement, stopAtM, playbackRate: 120 });
  await expect.poll(() => getOdometerM(phone), { timeout: 60_000 }).toBeCloseTo(stopAtM);
}

/** Moves the rider at once, as during a pause. */
export async function skipDistance(phone: Phone, distanceM: number): Promise<void> {
  const { skippedM } = await phone.getDeviceState<LocationSettings>("location");
  await setLocation(phone, { skippedM: skippedM + distanceM });
}
