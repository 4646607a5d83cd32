import { randomUUID } from "node:crypto";

import { readData, type Schemas } from "@/api/client";

import { uploadDemoPhoto } from "./photos";
import type { Rider } from "./riders";

export function createVehicle(
  rider: Rider,
  overrides: Partial<Schemas["CreateVehicleRequest"]> = {},
): Promise<Schemas["VehicleResponse"]> {
  const body: Schemas["CreateVehicleRequest"] = {
    id: randomUUID(),
    kind: "owned",
    manualBrand: "Yamaha",
    manualModel: "MT-07",
    category: "naked",
    year: 2023,
    displacementCc: 689,
    mileageKm: 12_480,
    ...overrides,
  };
  return readData(rider.api.POST("/vehicles", { body }));
}

/** Adds demo photos to a vehicle's album, and returns their ids in order. */
export async function addVehiclePhotos(
  rider: Rider,
  vehicleId: string,
  names: string[],
): Promise<string[]> {
  const photoIds: string[] = [];
  for (const name of names) {
    const photo = await uploadDemoPhoto(rider, name);
    const path = { id: vehicleId, photoId: photo.id };
    await readData(rider.api.PUT("/vehicles/{id}/photos/{photoId}", { params: { path } }));
    photoIds.push(photo.id);
  }
  return photoIds;
}
