import { z } from "zod";

import { parseNumber } from "./parseNumber";

interface NumberRule {
  min: number;
  max: number;
  allowsFraction?: boolean;
  /** A translation key that names the range. Defaults to the server's `out_of_range`. */
  rangeMessage?: string;
}

/** Converts a number field's text to its value, and empty text to null. */
export function createOptionalNumberSchema({
  min,
  max,
  allowsFraction = false,
  rangeMessage = "out_of_range",
}: NumberRule): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === "" ? null : (parseNumber(text) ?? NaN)))
    .pipe(
      z
        .number("not_a_number")
        .min(min, rangeMessage)
        .max(max, rangeMessage)
        .refine((value) => allowsFraction || Number.isInteger(value), "not_an_integer")
        .nullable(),
    );
}

/** Converts a required number field's text to its value. */
export function createNumberSchema(rule: NumberRule): z.ZodType<number, string> {
  return createOptionalNumberSchema(rule).pipe(z.number("required"));
}
