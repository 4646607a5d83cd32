import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { TextInput } from "react-native";

import { useFieldController, type FieldBinding } from "@/hooks/useFieldController";

import { LabeledInput, type LabeledInputProps } from "./LabeledInput";

export type FormInputProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<LabeledInputProps, "value" | "onChangeText" | "onBlur" | "error" | "ref">;

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormInputProps<Values, Output>): ReactElement {
  const { field, error } = useFieldController({ control, name });
  return (
    <LabeledInput
      {...inputProps}
      ref={(input: TextInput | null) => field.ref(input)}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  );
}
