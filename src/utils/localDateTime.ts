import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Returns "2027-01-10", in the phone's time zone. */
export function toLocalDate(value: Date): string {
  return format(value, "yyyy-MM-dd");
}

/** Returns "09:30", in the phone's time zone. */
export function toLocalTime(value: Date): string {
  return format(value, "HH:mm");
}

export function parseLocalDateTime(localDate: string, localTime: string): Date {
  return parseISO(`${localDate}T${localTime}`);
}
