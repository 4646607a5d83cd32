import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useFieldController, type FieldBinding } from "@/hooks/useFieldController";
import { useFormat } from "@/hooks/useFormat";
import type { DateTimePickerOptions } from "@/services/dateTimePicker";
import { useServices } from "@/services/ServicesContext";
import { parseLocalDateTime, toLocalDate, toLocalTime } from "@/utils/localDateTime";

import { Button } from "./Button";
import { PickerButton, type PickerButtonProps } from "./PickerButton";
import { Sheet } from "./Sheet";

type FormDateTimeProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<DateTimePickerOptions, "value"> &
  Omit<PickerButtonProps, "valueLabel" | "onPress" | "error" | "icon">;

/** The field holds "2027-01-10" in `date` mode, "09:30" in `time` mode, or "" for no value. */
export function FormDateTime<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  minimumDate,
  maximumDate,
  ...buttonProps
}: FormDateTimeProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dateTimePicker, reportError } = useServices();
  const { field, error } = useFieldController({ control, name });
  const [sheetValue, setSheetValue] = useState<Date | null>(null);
  const text: string = field.value ?? "";
  const options = { mode, minimumDate, maximumDate };

  function getInitialValue(): Date {
    const today = toLocalDate(new Date());
    if (mode === "time") return text ? parseLocalDateTime(today, text) : new Date();
    const value = parseLocalDateTime(text || today, "12:00");
    if (minimumDate && value < minimumDate) return minimumDate;
    return maximumDate && value > maximumDate ? maximumDate : value;
  }

  function saveValue(value: Date | null): void {
    if (value) field.onChange(mode === "date" ? toLocalDate(value) : toLocalTime(value));
    setSheetValue(null);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const value = getInitialValue();
    if (dateTimePicker.kind === "view") setSheetValue(value);
    else dateTimePicker.open({ ...options, value }).then(saveValue, reportError);
  }

  function formatValue(): string {
    return mode === "time"
      ? text
      : `${format.dateAs(text, "full")} (${format.dateAs(text, "weekday")})`;
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        icon={mode === "date" ? "calendar-blank-outline" : "clock-outline"}
        valueLabel={text ? formatValue() : undefined}
        error={error}
        onPress={openPicker}
      />
      {dateTimePicker.kind === "view" && sheetValue && (
        <Sheet isOpen title={buttonProps.label} onClose={() => setSheetValue(null)}>
          <dateTimePicker.View {...options} value={sheetValue} onChange={setSheetValue} />
          <Button variant="filled" label={t("common.done")} onPress={() => saveValue(sheetValue)} />
        </Sheet>
      )}
    </>
  );
}
