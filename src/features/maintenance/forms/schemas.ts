import { z } from "zod";

import { LIMITS } from "@/api/generated/limits";
import { createNumberSchema, createOptionalNumberSchema } from "@/utils/createNumberSchema";
import { countCharacters, createTextSchema } from "@/utils/createTextSchema";
import { formatNumber } from "@/utils/formatNumber";

import { SERVICE_TYPES } from "../serviceKinds";
import type { ServiceType } from "../types";

export const MILLILITRES_PER_LITRE = 1000;

const COST_RULE = {
  min: 0,
  max: LIMITS.MAX_ENTRY_COST_KRW,
  rangeMessage: "maintenance.formErrors.cost",
};

const mileageSchema = createNumberSchema({
  min: 0,
  max: LIMITS.MAX_VEHICLE_MILEAGE_KM,
  rangeMessage: "mileage_out_of_range",
});

// By default Zod skips an object's rules while one of its fields is invalid.
const when = (): boolean => true;

const serviceKindSchema = z
  .object({
    serviceType: z
      .custom<ServiceType | null>()
      .pipe(z.enum(SERVICE_TYPES, "maintenance.formErrors.type")),
    customName: z.string().trim(),
  })
  .refine((values) => values.serviceType !== "custom" || values.customName !== "", {
    path: ["customName"],
    error: "required",
    when,
  })
  .refine((values) => countCharacters(values.customName) <= LIMITS.MAX_SERVICE_NAME_LENGTH, {
    path: ["customName"],
    error: "too_long",
    when,
  });

export type ServiceKindValues = z.input<typeof serviceKindSchema>;

export const serviceEntrySchema = serviceKindSchema.safeExtend({
  occurredOn: z.string(),
  mileageKm: mileageSchema,
  costKrw: createOptionalNumberSchema(COST_RULE),
  note: createTextSchema({ max: LIMITS.MAX_SERVICE_NOTE_LENGTH }),
});

export const fuelEntrySchema = z
  .object({
    occurredOn: z.string(),
    mileageKm: mileageSchema,
    volumeLitres: createNumberSchema({
      min: LIMITS.MIN_FUEL_VOLUME_ML / MILLILITRES_PER_LITRE,
      max: LIMITS.MAX_FUEL_VOLUME_ML / MILLILITRES_PER_LITRE,
      allowsFraction: true,
      rangeMessage: "maintenance.formErrors.volume",
    }),
    costKrw: createNumberSchema(COST_RULE),
    isFullTank: z.boolean(),
    hasMissedFill: z.boolean(),
  })
  .transform(({ volumeLitres, ...fields }) => ({
    ...fields,
    volumeMl: Math.round(volumeLitres * MILLILITRES_PER_LITRE),
  }));

export const reminderSchema = serviceKindSchema
  .safeExtend({
    intervalKm: createOptionalNumberSchema({
      min: 1,
      max: LIMITS.MAX_REMINDER_INTERVAL_KM,
      rangeMessage: "maintenance.formErrors.intervalKm",
    }),
    intervalMonths: createOptionalNumberSchema({
      min: 1,
      max: LIMITS.MAX_REMINDER_INTERVAL_MONTHS,
      rangeMessage: "maintenance.formErrors.intervalMonths",
    }),
    startOn: z.string(),
    startMileageKm: mileageSchema,
  })
  .refine((values) => values.intervalKm !== null || values.intervalMonths !== null, {
    path: ["intervalKm"],
    error: "maintenance.formErrors.interval",
    when,
  });

/** A number field's initial text. A pump shows litres to three decimal places. */
export function formatFieldNumber(value: number | null | undefined): string {
  return typeof value === "number" ? formatNumber(value, 3) : "";
}
