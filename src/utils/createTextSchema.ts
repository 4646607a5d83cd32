import { z } from "zod/v3";

interface LengthLimits {
  min?: number;
  max: number;
}

/** Counts the code points of the NFC form, as the server does. `length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return [...text.normalize("NFC")].length;
}

/** A form's text rule, whose messages are the server's field error codes. */
export function createTextSchema(
  { min = 0, max }: LengthLimits,
  base: z.ZodString = z.string().trim(),
): z.ZodType<string> {
  return base
    .refine((text) => min === 0 || text !== "", "required")
    .refine((text) => countCharacters(text) >= min, "too_short")
    .refine((text) => countCharacters(text) <= max, "too_long");
}
