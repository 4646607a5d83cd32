import type { CSSProperties, ReactElement } from "react";
import type { DateTimePicker, DateTimeViewProps } from "@/services/dateTimePicker";
import { colors, radii, spacing } from "@/theme/tokens";
import { parseLocalDateTime, toLocalDate, toLocalTime } from "@/utils/localDateTime";

const INPUT_STYLE: CSSProperties = {
  margin: `${spacing.md}px 0`,
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.control,
  background: colors.background,
  color: colors.text,
  colorScheme: "dark",
  font: "20px system-ui",
};

function BrowserPickerView(props: DateTimeViewProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const fields = { date: toLocalDate(value), time: toLocalTime(value) };
  return (
    <input
      data-testid="date-time-picker"
      aria-label={mode}
      type={mode}
      defaultValue={fields[mode]}
      min={minimumDate && toLocalDate(minimumDate)}
      max={maximumDate && toLocalDate(maximumDate)}
      required
      style={INPUT_STYLE}
      onChange={({ target }) => {
        const changedFields: typeof fields = { ...fields, [mode]: target.value };
        if (target.validity.valid)
          onChange(parseLocalDateTime(changedFields.date, changedFields.time));
      }}
    />
  );
}

export const dateTimePicker: DateTimePicker = { kind: "view", View: BrowserPickerView };
