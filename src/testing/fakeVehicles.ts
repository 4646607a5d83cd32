import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/client";

import { TEST_USER } from "./accounts";
import { createApiError, type FakeApi, type FakeRequest } from "./FakeApi";
import { createServerPhoto } from "./fakePhotos";

type Vehicle = Schemas["VehicleResponse"];
type VehicleChanges = Omit<Schemas["UpdateVehicleRequest"], "kind">;

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  const { brand = "Yamaha", model = "MT-07" } = overrides;
  return {
    id: randomUUID(),
    ownerId: TEST_USER.id,
    kind: "owned",
    name: `${brand} ${model}`,
    brand,
    model,
    modelId: null,
    catalogModel: null,
    manualBrand: brand,
    manualModel: model,
    category: "naked",
    year: 2023,
    displacementCc: 689,
    mileageKm: 12_480,
    mileageSetAt: null,
    rideCount: 0,
    recordedDistanceM: 0,
    longestRideM: 0,
    signaturePhotoId: null,
    signaturePhoto: null,
    createdAt: "2026-03-01T00:00:00Z",
    ...overrides,
  };
}

function applyChanges(vehicle: Vehicle, changes: VehicleChanges): Vehicle {
  const { manualBrand, manualModel, mileageKm, ...clearableFields } = changes;
  const brand = manualBrand ?? vehicle.brand;
  const model = manualModel ?? vehicle.model;
  return {
    ...vehicle,
    ...clearableFields,
    name: `${brand} ${model}`,
    brand,
    model,
    mileageKm: mileageKm ?? vehicle.mileageKm,
  };
}

/** Serves the vehicle endpoints from the returned map, which a test may read and change. */
export function installFakeVehicles(
  api: FakeApi,
  initialVehicles: Vehicle[] = [],
): Map<string, Vehicle> {
  const vehicles = new Map(initialVehicles.map((vehicle) => [vehicle.id, vehicle]));

  function getVehicle({ pathParameters }: FakeRequest): Vehicle {
    const vehicle = vehicles.get(pathParameters.id ?? "");
    if (!vehicle) throw createApiError(404, "not_found");
    return vehicle;
  }

  function saveVehicle(vehicle: Vehicle): Vehicle {
    vehicles.set(vehicle.id, vehicle);
    return vehicle;
  }

  api.handle("get", "/vehicles", () => ({ items: [...vehicles.values()] }));
  api.handle("get", "/vehicles/{id}", getVehicle);
  api.handle("post", "/vehicles", ({ body: { id, ...fields } }) => {
    const blank = buildVehicle({
      id,
      category: null,
      year: null,
      displacementCc: null,
      mileageKm: 0,
    });
    return vehicles.get(id) ?? saveVehicle(applyChanges(blank, fields));
  });
  api.handle("patch", "/vehicles/{id}", (request) =>
    saveVehicle(applyChanges(getVehicle(request), request.body)),
  );
  api.handle("delete", "/vehicles/{id}", (request) => {
    vehicles.delete(getVehicle(request).id);
  });
  api.handle("get", "/vehicles/{id}/photos", () => []);
  api.handle("put", "/vehicles/{id}/signature-photo", (request) => {
    const { photoId } = request.body;
    return saveVehicle({
      ...getVehicle(request),
      signaturePhotoId: photoId,
      signaturePhoto: createServerPhoto(photoId),
    });
  });
  return vehicles;
}
