import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { FormInput, type FormInputProps } from "@/components/FormInput";

/** States the password rule, and lets the phone suggest and save a password. */
export function NewPasswordInput<Values extends FieldValues, Output>(
  props: FormInputProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormInput
      hint={t("auth.passwordHint", { min: LIMITS.MIN_PASSWORD_LENGTH })}
      secureTextEntry
      autoComplete="new-password"
      {...props}
    />
  );
}
