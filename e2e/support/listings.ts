import { randomUUID } from "node:crypto";

import { readData, type Schemas } from "@/api/client";

import { uploadDemoPhoto } from "./photos";
import type { Rider } from "./riders";

export async function createListing(
  rider: Rider,
  overrides: Partial<Schemas["CreateListingRequest"]> = {},
): Promise<Schemas["ListingResponse"]> {
  const photo = await uploadDemoPhoto(rider, "sport-green-sunset");
  const body: Schemas["CreateListingRequest"] = {
    id: randomUUID(),
    photoIds: [photo.id],
    brand: "Kawasaki",
    modelText: "Ninja 400",
    year: 2022,
    mileageKm: 11_300,
    priceKrw: 5_200_000,
    region: "gyeonggi",
    accidentDeclaration: "none",
    ...overrides,
  };
  return readData(rider.api.POST("/listings", { body }));
}

export async function listOwnListings(rider: Rider): Promise<Schemas["ListingSummaryResponse"][]> {
  return (await readData(rider.api.GET("/listings/mine"))).items;
}
