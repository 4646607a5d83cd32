import type { ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { FormDateTime } from "@/components/FormDateTime";
import { FormNumberInput } from "@/components/FormNumberInput";

interface ReadingFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  dateName: FieldPath<Values>;
  mileageName: FieldPath<Values>;
  hint?: string;
}

/** A date up to today, and the mileage on that date. */
export function ReadingFields<Values extends FieldValues, Output>({
  control,
  dateName,
  mileageName,
  hint,
}: ReadingFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormDateTime
        control={control}
        name={dateName}
        mode="date"
        label={t("maintenance.fields.date")}
        minimumDate={new Date(LIMITS.MIN_ENTRY_YEAR, 0, 1)}
        maximumDate={new Date()}
      />
      <FormNumberInput
        control={control}
        name={mileageName}
        label={t("maintenance.fields.mileage")}
        unit={t("common.units.km")}
        hint={hint}
        selectTextOnFocus
      />
    </>
  );
}
