import { z } from "zod/v3";

/**
 * A required choice, which is null until it is made. This is a refinement because a failed `z.enum`
 * makes Zod skip the rules of the enclosing object.
 */
export function createChoiceSchema<Value extends string>(
  values: readonly Value[],
  message: string,
): z.ZodType<Value, z.ZodTypeDef, Value | null> {
  return z
    .custom<Value | null>()
    .refine((value): value is Value => value !== null && values.includes(value), message);
}
