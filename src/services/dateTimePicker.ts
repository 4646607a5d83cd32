import type { ComponentType } from "react";

export interface DateTimePickerOptions {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface DateTimeViewProps extends DateTimePickerOptions {
  onChange: (value: Date) => void;
}

/** Android presents its own dialog. iOS provides a view, which the app hosts in a sheet. */
export type DateTimePicker =
  | {
      kind: "dialog";
      /** Resolves to null when the rider dismisses the dialog. */
      open(options: DateTimePickerOptions): Promise<Date | null>;
    }
  | { kind: "view"; View: ComponentType<DateTimeViewProps> };
