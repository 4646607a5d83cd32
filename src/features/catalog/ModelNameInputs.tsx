import type { ReactElement } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormInput } from "@/components/FormInput";

const NAME_INPUT_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
  returnKeyType: "next",
  submitBehavior: "submit",
} as const;

interface ModelNameInputsProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  brandField: FieldPath<Values>;
  modelField: FieldPath<Values>;
  /** Takes the focus after the model. */
  nextField: FieldPath<Values>;
}

/** The brand and the name of a model that the catalogue lacks. */
export function ModelNameInputs<Values extends FieldValues, Output>({
  form,
  brandField,
  modelField,
  nextField,
}: ModelNameInputsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormInput
        {...NAME_INPUT_PROPS}
        control={form.control}
        name={brandField}
        label={t("catalog.form.brand")}
        placeholder={t("catalog.form.brandPlaceholder")}
        onSubmitEditing={() => form.setFocus(modelField)}
      />
      <FormInput
        {...NAME_INPUT_PROPS}
        control={form.control}
        name={modelField}
        label={t("catalog.form.model")}
        placeholder={t("catalog.form.modelPlaceholder")}
        onSubmitEditing={() => form.setFocus(nextField)}
      />
    </>
  );
}
