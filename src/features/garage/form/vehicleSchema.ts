import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { MOTORCYCLE_CATEGORIES } from "@/api/motorcycleCategories";
import { getMaxModelYear } from "@/features/catalog/getMaxModelYear";
import { createNumberSchema, createOptionalNumberSchema } from "@/utils/createNumberSchema";
import { createTextSchema } from "@/utils/createTextSchema";

import type { Vehicle } from "../queries";

const MILEAGE_RULE = {
  min: 0,
  max: LIMITS.MAX_VEHICLE_MILEAGE_KM,
  rangeMessage: "mileage_out_of_range",
};

export const mileageSchema = z.object({ mileageKm: createNumberSchema(MILEAGE_RULE) });

export const vehicleSchema = z.object({
  manualBrand: createTextSchema({ min: 1, max: LIMITS.MAX_VEHICLE_BRAND_LENGTH }),
  manualModel: createTextSchema({ min: 1, max: LIMITS.MAX_VEHICLE_MODEL_LENGTH }),
  category: z.enum(MOTORCYCLE_CATEGORIES).nullable(),
  year: createOptionalNumberSchema({
    min: LIMITS.MIN_VEHICLE_YEAR,
    max: getMaxModelYear(),
    rangeMessage: "model_year_out_of_range",
  }),
  displacementCc: createOptionalNumberSchema({ min: 0, max: LIMITS.MAX_VEHICLE_DISPLACEMENT_CC }),
  mileageKm: createOptionalNumberSchema(MILEAGE_RULE).transform((mileageKm) => mileageKm ?? 0),
});

export type VehicleFormValues = z.input<typeof vehicleSchema>;
export type VehicleFormOutput = z.output<typeof vehicleSchema>;
/** A vehicle with a catalogue model has only the fields that differ from bike to bike. */
export type VehicleFields = VehicleFormOutput | Pick<VehicleFormOutput, "year" | "mileageKm">;

export function createFormValues(vehicle: Partial<Vehicle> = {}): VehicleFormValues {
  return {
    manualBrand: vehicle.brand ?? "",
    manualModel: vehicle.model ?? "",
    category: vehicle.category ?? null,
    year: String(vehicle.year ?? ""),
    displacementCc: String(vehicle.displacementCc ?? ""),
    mileageKm: String(vehicle.mileageKm || ""),
  };
}
