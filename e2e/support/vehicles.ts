import { randomUUID } from "node:crypto";

import { readData, type Schemas } from "@/api/client";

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
