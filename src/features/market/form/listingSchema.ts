import type { UseFormReturn } from "react-hook-form";
import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { formatBrand } from "@/features/catalog/formatBrand";
import { getMaxModelYear } from "@/features/catalog/getMaxModelYear";
import type { CatalogModel } from "@/features/catalog/queries";
import type { Vehicle } from "@/features/garage/queries";
import type { Photo } from "@/features/photos/types";
import { REGIONS, type Region } from "@/hooks/useRegionOptions";
import { createChoiceSchema } from "@/utils/createChoiceSchema";
import { createNumberSchema } from "@/utils/createNumberSchema";
import { createTextSchema } from "@/utils/createTextSchema";
import { formatNumber } from "@/utils/formatNumber";
import { parseNumber } from "@/utils/parseNumber";

import type { Listing, ListingRequest } from "../types";

export const ACCIDENT_DECLARATIONS = ["none", "repaired"] as const;

/** 만원, the unit in which riders quote prices. */
const PRICE_UNIT_KRW = 10_000;

const historySchema = createTextSchema({ max: LIMITS.MAX_LISTING_HISTORY_LENGTH });

export const listingSchema = z
  .object({
    photos: z.array(z.custom<Photo>()).min(1, "market.formErrors.photos"),
    vehicleId: z.string().nullable(),
    // With a catalogue model, brand and modelText hold its names.
    catalogModel: z.custom<CatalogModel | null>(),
    brand: createTextSchema({ min: 1, max: LIMITS.MAX_MODEL_BRAND_LENGTH }),
    modelText: createTextSchema({ min: 1, max: LIMITS.MAX_MODEL_NAME_LENGTH }),
    year: createNumberSchema({
      min: LIMITS.MIN_LISTING_YEAR,
      max: getMaxModelYear(),
      rangeMessage: "market.formErrors.year",
    }),
    mileageKm: createNumberSchema({
      min: 0,
      max: LIMITS.MAX_LISTING_MILEAGE_KM,
      rangeMessage: "mileage_out_of_range",
    }),
    priceKrw: createNumberSchema({
      min: LIMITS.MIN_LISTING_PRICE_KRW,
      max: LIMITS.MAX_LISTING_PRICE_KRW,
      rangeMessage: "market.formErrors.price",
    }),
    region: createChoiceSchema(REGIONS, "market.formErrors.region"),
    accidentDeclaration: createChoiceSchema(
      ACCIDENT_DECLARATIONS,
      "market.formErrors.accidentDeclaration",
    ),
    accidentHistory: historySchema,
    maintenanceNotes: historySchema,
    includesServiceHistory: z.boolean(),
    description: createTextSchema({ max: LIMITS.MAX_LISTING_DESCRIPTION_LENGTH }),
  })
  .refine((values) => values.accidentDeclaration !== "repaired" || values.accidentHistory !== "", {
    path: ["accidentHistory"],
    message: "required",
  });

export type ListingFormValues = z.input<typeof listingSchema>;
export type ListingFormOutput = z.output<typeof listingSchema>;
export type ListingFormApi = UseFormReturn<ListingFormValues, unknown, ListingFormOutput>;

/** The accident declaration has no default: the seller must state it. */
export function createInitialValues(region: Region | null, vehicle?: Vehicle): ListingFormValues {
  return {
    photos: [],
    vehicleId: vehicle?.id ?? null,
    catalogModel: vehicle?.catalogModel ?? null,
    brand: vehicle?.brand ?? "",
    modelText: vehicle?.model ?? "",
    year: String(vehicle?.year ?? ""),
    // A vehicle's 0 km usually means that no reading was entered.
    mileageKm: vehicle?.mileageKm ? formatNumber(vehicle.mileageKm) : "",
    priceKrw: "",
    region,
    accidentDeclaration: null,
    accidentHistory: "",
    maintenanceNotes: "",
    includesServiceHistory: false,
    description: "",
  };
}

export function convertListingToValues(listing: Listing, language: string): ListingFormValues {
  return {
    photos: listing.photos,
    vehicleId: listing.vehicleId,
    catalogModel: listing.catalogModel,
    // The server stores a known brand under its Latin name, however the seller spelled it.
    brand: formatBrand(listing.brand, listing.brandKo, language),
    modelText: listing.modelText,
    year: String(listing.year),
    mileageKm: formatNumber(listing.mileageKm),
    priceKrw: formatNumber(listing.priceKrw),
    region: listing.region,
    accidentDeclaration: listing.accidentDeclaration,
    accidentHistory: listing.accidentHistory,
    maintenanceNotes: listing.maintenanceNotes,
    includesServiceHistory: listing.serviceRecordCount > 0,
    description: listing.description,
  };
}

export function buildListingRequest(output: ListingFormOutput, photoIds: string[]): ListingRequest {
  const { photos: _photos, catalogModel, ...fields } = output;
  return { ...fields, photoIds, modelId: catalogModel?.id };
}

/** Returns 8,500,000 for "850", which was probably meant in 만원, and null for a likely price. */
export function suggestPriceKrw(text: string): number | null {
  const priceKrw = parseNumber(text) ?? 0;
  return priceKrw >= 1 && priceKrw < PRICE_UNIT_KRW ? Math.round(priceKrw * PRICE_UNIT_KRW) : null;
}
