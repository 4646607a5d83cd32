import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFieldController, type FieldBinding } from "@/hooks/useFieldController";

import { Checkbox, type CheckboxProps } from "./Checkbox";

type FormCheckboxProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<CheckboxProps, "value" | "onChange" | "error">;

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...checkboxProps
}: FormCheckboxProps<Values, Output>): ReactElement {
  const { field, error } = useFieldController({ control, name });
  return (
    <Checkbox
      {...checkboxProps}
      value={Boolean(field.value)}
      onChange={field.onChange}
      error={error}
    />
  );
}
