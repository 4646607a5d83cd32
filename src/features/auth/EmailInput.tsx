import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormInput, type FormInputProps } from "@/components/FormInput";

export function EmailInput<Values extends FieldValues, Output>(
  props: Omit<FormInputProps<Values, Output>, "label">,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormInput
      label={t("auth.email")}
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field whose content type is `username`.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
