import type { ReactElement } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { parseNumber } from "@/utils/parseNumber";

import { FormInput, type FormInputProps } from "./FormInput";

type FormNumberInputProps<Values extends FieldValues, Output> = FormInputProps<Values, Output> & {
  /** A price has the full keyboard, for "850만", and is echoed in words. */
  kind?: "integer" | "decimal" | "price";
};

const KEYBOARD_TYPES = { integer: "number-pad", decimal: "decimal-pad", price: "default" } as const;

/** The field holds the typed text. Convert it in the form's schema with `parseNumber`. */
export function FormNumberInput<Values extends FieldValues, Output>({
  kind = "integer",
  hint,
  ...inputProps
}: FormNumberInputProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useWatch({ control: inputProps.control, name: inputProps.name });
  const priceKrw = kind === "price" ? parseNumber(text ?? "") : null;
  return (
    <FormInput
      keyboardType={KEYBOARD_TYPES[kind]}
      autoCorrect={false}
      unit={kind === "price" ? t("common.units.won") : undefined}
      {...inputProps}
      hint={priceKrw === null ? hint : format.priceInWords(priceKrw)}
    />
  );
}
