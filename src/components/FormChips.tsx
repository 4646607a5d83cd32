import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFieldController, type FieldBinding } from "@/hooks/useFieldController";

import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";
import { Field } from "./Field";
import type { Option } from "./OptionSheet";

interface FormChipsProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
  hint?: string;
  options: readonly Option<string>[];
  /** Pressing the selected chip sets the value to null. */
  clearable?: boolean;
}

/** A single choice among a few options, all of them visible. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  clearable = false,
}: FormChipsProps<Values, Output>): ReactElement {
  const { field, error } = useFieldController({ control, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={option.value === field.value}
            onPress={() =>
              field.onChange(clearable && option.value === field.value ? null : option.value)
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}
