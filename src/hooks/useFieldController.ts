import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldController<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  error: string | undefined;
}

/**
 * Binds a field and translates its error, whose message is a `fieldErrors` code or a full key.
 * `fieldErrors.<name>_<code>` takes precedence, and any of the texts can interpolate LIMITS.
 */
export function useFieldController<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): FieldController<Values> {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  if (!fieldState.error) {
    return { field, error: undefined };
  }
  const code = fieldState.error.message ?? "";
  const keys = [`fieldErrors.${binding.name}_${code}`, `fieldErrors.${code}`, code];
  return { field, error: t(keys, t("fieldErrors.invalid"), { replace: LIMITS }) };
}
