import { toNestErrors } from "@hookform/resolvers";
import type { FieldError, FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod/v3";

/**
 * Validates a form with `schema`, and reports the first error of each field. Metro resolves the
 * adapters of @hookform/resolvers to CommonJS, which bundles a second copy of react-hook-form.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errors[path.join(".") || "root"] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
