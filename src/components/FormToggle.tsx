import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFieldController, type FieldBinding } from "@/hooks/useFieldController";

import { ToggleRow, type ToggleRowProps } from "./ToggleRow";

type FormToggleProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<ToggleRowProps, "value" | "onChange">;

export function FormToggle<Values extends FieldValues, Output>({
  control,
  name,
  ...toggleProps
}: FormToggleProps<Values, Output>): ReactElement {
  const { field } = useFieldController({ control, name });
  return <ToggleRow {...toggleProps} value={Boolean(field.value)} onChange={field.onChange} />;
}
