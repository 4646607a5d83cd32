import { randomUUID } from "expo-crypto";

import type { Listing, ListingRequest, ListingSummary } from "@/features/market/types";

import { OTHER_ACCOUNT_ID, TEST_USER } from "./accounts";
import { createApiError, type FakeApi, type FakeRequest } from "./FakeApi";
import { createServerPhoto } from "./fakePhotos";

export const OWN_LISTING_FIELDS = { sellerId: TEST_USER.id, seller: TEST_USER };

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const { photos = [createServerPhoto("cover")] } = overrides;
  return {
    id: randomUUID(),
    sellerId: OTHER_ACCOUNT_ID,
    seller: { ...TEST_USER, id: OTHER_ACCOUNT_ID, nickname: "Seoyeon" },
    brand: "Yamaha",
    brandKo: "야마하",
    modelText: "MT-07",
    modelId: null,
    catalogModel: null,
    vehicleId: null,
    year: 2021,
    mileageKm: 18_200,
    priceKrw: 7_400_000,
    region: "seoul",
    status: "active",
    photoIds: photos.map((photo) => photo.id),
    photos,
    accidentDeclaration: "none",
    accidentHistory: "",
    maintenanceNotes: "",
    description: "",
    serviceRecords: [],
    serviceRecordCount: 0,
    moderationState: "visible",
    moderationReason: null,
    createdAt: "2026-03-01T00:00:00Z",
    updatedAt: "2026-03-01T00:00:00Z",
    ...overrides,
  };
}

export function convertToSummary(listing: Listing): ListingSummary {
  return { ...listing, coverPhoto: listing.photos[0] ?? null, photoCount: listing.photos.length };
}

/** Serves the listing endpoints, unfiltered, from the returned map. */
export function installFakeListings(
  api: FakeApi,
  initialListings: Listing[] = [],
): Map<string, Listing> {
  const listings = new Map(initialListings.map((listing) => [listing.id, listing]));

  function getListing({ pathParameters }: FakeRequest): Listing {
    const listing = listings.get(pathParameters.id ?? "");
    if (!listing) throw createApiError(404, "not_found");
    return listing;
  }

  function saveListing(id: string, request: ListingRequest): Listing {
    const { photoIds, brand, modelText, ...fields } = request;
    const listing = buildListing({
      ...fields,
      ...OWN_LISTING_FIELDS,
      id,
      brand: brand ?? "",
      modelText: modelText ?? "",
      photos: photoIds.map((photoId) => createServerPhoto(photoId)),
    });
    listings.set(id, listing);
    return listing;
  }

  api.handle("get", "/listings", () => ({
    items: [...listings.values()].map(convertToSummary),
    nextCursor: null,
  }));
  api.handle("get", "/listings/brands", () => ({
    items: [{ key: "honda", name: "Honda", nameKo: "혼다" }],
  }));
  api.handle("get", "/listings/{id}", getListing);
  api.handle("post", "/listings", ({ body }) => saveListing(body.id, body));
  api.handle("put", "/listings/{id}", (request) =>
    saveListing(getListing(request).id, request.body),
  );
  api.handle("delete", "/listings/{id}", (request) => {
    listings.delete(getListing(request).id);
  });
  return listings;
}
