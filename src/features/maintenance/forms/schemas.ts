import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { createChoiceSchema } from "@/utils/createChoiceSchema";
import { createNumberSchema, createOptionalNumberSchema } from "@/utils/createNumberSchema";
import { createTextSchema } from "@/utils/createTextSchema";
import { formatNumber } from "@/utils/formatNumber";

import { SERVICE_TYPES } from "../serviceKinds";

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

const serviceKindSchema = z.object({
  serviceType: createChoiceSchema(SERVICE_TYPES, "maintenance.formErrors.type"),
  customName: createTextSchema({ max: LIMITS.MAX_SERVICE_NAME_LENGTH }),
});

export type ServiceKindValues = z.input<typeof serviceKindSchema>;

const MISSING_NAME_ERROR = { path: ["customName"], message: "required" };

function hasServiceName({ serviceType, customName }: ServiceKindValues): boolean {
  return serviceType !== "custom" || customName !== "";
}

export const serviceEntrySchema = serviceKindSchema
  .extend({
    occurredOn: z.string(),
    mileageKm: mileageSchema,
    costKrw: createOptionalNumberSchema(COST_RULE),
    note: createTextSchema({ max: LIMITS.MAX_SERVICE_NOTE_LENGTH }),
  })
  .refine(hasServiceName, MISSING_NAME_ERROR);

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
  .extend({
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
  .refine(hasServiceName, MISSING_NAME_ERROR)
  .refine((values) => values.intervalKm !== null || values.intervalMonths !== null, {
    path: ["intervalKm"],
    message: "maintenance.formErrors.interval",
  });

/** A number field's initial text. A pump shows litres to three decimal places. */
export function formatFieldNumber(value: number | null | undefined): string {
  return typeof value === "number" ? formatNumber(value, 3) : "";
}
