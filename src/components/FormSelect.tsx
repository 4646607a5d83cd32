import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFieldController, type FieldBinding } from "@/hooks/useFieldController";

import { Select, type SelectProps } from "./Select";

type FormSelectProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<SelectProps<string | number | null>, "value" | "onChange" | "error">;

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FormSelectProps<Values, Output>): ReactElement {
  const { field, error } = useFieldController({ control, name });
  return <Select {...selectProps} value={field.value} onChange={field.onChange} error={error} />;
}
