import type { TFunction } from "i18next";

import { formatKm, formatServiceName } from "../formatMaintenance";
import type { Interval } from "../serviceKinds";
import type { ReminderStatus } from "./reminderStatus";

const MAX_DISPLAYED_DAYS = 60;
const DAYS_PER_MONTH = 365.25 / 12;

function formatAmount({ unit, remaining }: ReminderStatus, t: TFunction): string {
  const amount = Math.abs(remaining);
  if (unit === "km") return formatKm(amount, t);
  return amount <= MAX_DISPLAYED_DAYS
    ? t("maintenance.dayCount", { count: amount })
    : t("maintenance.monthCount", { count: Math.round(amount / DAYS_PER_MONTH) });
}

function getPhase({ remaining }: ReminderStatus): "remaining" | "now" | "overdue" {
  if (remaining === 0) return "now";
  return remaining > 0 ? "remaining" : "overdue";
}

/** Returns "Due in 120 km" as a tag, and "Chain due in 120 km" inline. */
export function formatStatus(
  status: ReminderStatus,
  style: "tag" | "inline",
  t: TFunction,
): string {
  return t(`maintenance.reminders.${style}.${getPhase(status)}`, {
    name: formatServiceName(status.reminder, t),
    amount: formatAmount(status, t),
  });
}

export function formatInterval({ intervalKm, intervalMonths }: Interval, t: TFunction): string {
  const distance = intervalKm && formatKm(intervalKm, t);
  const time = intervalMonths && t("maintenance.monthCount", { count: intervalMonths });
  return distance && time
    ? t("maintenance.reminders.everyEither", { distance, time })
    : t("maintenance.reminders.every", { interval: distance ?? time });
}
