import type { TFunction } from "i18next";

import type { Formatters } from "@/hooks/useFormat";

import type { Schedule } from "../types";

export const STATUS_TONES = { going: "success", maybe: "warning", no: "neutral" } as const;

/** Returns "Sat 16 Jan 09:00", in the phone's time zone. */
export function formatStart(startsAt: string, format: Formatters): string {
  return `${format.dateAs(startsAt, "weekdayDayMonth")} ${format.time(startsAt)}`;
}

/** Returns "9 going · 3 maybe". */
export function formatCounts({ counts }: Schedule, t: TFunction): string {
  const going = t("crews.schedule.goingCount", { total: counts.going });
  if (counts.maybe === 0) return going;
  return `${going} · ${t("crews.schedule.maybeCount", { total: counts.maybe })}`;
}
