import { z } from "zod/v3";

import { parseNumber } from "./parseNumber";

interface NumberRule {
  min: number;
  max: number;
  allowsFraction?: boolean;
  /** A translation key that names the range. Defaults to the server's `out_of_range`. */
  rangeMessage?: string;
}

/**
 * Converts a number field's text to its value, and empty text to null. The rules are refinements
 * because a failed `z.number` makes Zod skip the rules of the enclosing object.
 */
export function createOptionalNumberSchema({
  min,
  max,
  allowsFraction = false,
  rangeMessage = "out_of_range",
}: NumberRule): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === "" ? null : (parseNumber(text) ?? NaN)))
    .refine((value) => value === null || Number.isFinite(value), "not_a_number")
    .refine((value) => value === null || (value >= min && value <= max), rangeMessage)
    .refine(
      (value) => value === null || allowsFraction || Number.isInteger(value),
      "not_an_integer",
    );
}

/** Converts a required number field's text to its value. */
export function createNumberSchema(rule: NumberRule): z.ZodType<number, z.ZodTypeDef, string> {
  return createOptionalNumberSchema(rule).refine((value) => value !== null, "required");
}
