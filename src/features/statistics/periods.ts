import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";

import type { Schemas } from "@/api/client";
import { toLocalDate } from "@/utils/localDateTime";

export type PeriodKind = Schemas["Period"];

/** A calendar period in the phone's time zone. Days are strings such as "2027-01-10". */
export interface Period {
  kind: PeriodKind;
  firstDay: string;
}

interface CalendarUnit {
  getStart(date: Date): Date;
  add(date: Date, count: number): Date;
}

export const PERIOD_KINDS: readonly PeriodKind[] = ["week", "month", "year", "all"];

export const ALL_TIME: Period = { kind: "all", firstDay: "1970-01-01" };
const MIN_YEAR_BUCKET_COUNT = 4;

const DAY: CalendarUnit = { getStart: startOfDay, add: addDays };
const WEEK: CalendarUnit = { getStart: startOfISOWeek, add: addWeeks };
const MONTH: CalendarUnit = { getStart: startOfMonth, add: addMonths };
const YEAR: CalendarUnit = { getStart: startOfYear, add: addYears };

const PERIOD_UNITS = { week: WEEK, month: MONTH, year: YEAR };
const BUCKET_UNITS = { week: DAY, month: DAY, year: MONTH, all: YEAR };

export function getPeriod(kind: PeriodKind, date: Date): Period {
  if (kind === "all") return ALL_TIME;
  return { kind, firstDay: toLocalDate(PERIOD_UNITS[kind].getStart(date)) };
}

export function shiftPeriod({ kind, firstDay }: Period, count: number): Period {
  if (kind === "all") return ALL_TIME;
  return getPeriod(kind, PERIOD_UNITS[kind].add(parseISO(firstDay), count));
}

export function isInPeriod(date: Date, { kind, firstDay }: Period): boolean {
  return getPeriod(kind, date).firstDay === firstDay;
}

/** The first day of the chart's bucket that holds `date`. */
export function getBucketDay(kind: PeriodKind, date: Date): string {
  return toLocalDate(BUCKET_UNITS[kind].getStart(date));
}

/** The first day of each bucket. All time spans the recent years and every one of `usedDays`. */
export function listBucketDays(period: Period, usedDays: readonly string[], now: Date): string[] {
  const unit = BUCKET_UNITS[period.kind];
  let startMs = parseISO(period.firstDay).getTime();
  let stopMs = parseISO(shiftPeriod(period, 1).firstDay).getTime();
  if (period.kind === "all") {
    const usedMs = usedDays.map((day) => parseISO(day).getTime());
    startMs = Math.min(startOfYear(addYears(now, 1 - MIN_YEAR_BUCKET_COUNT)).getTime(), ...usedMs);
    stopMs = Math.max(now.getTime(), ...usedMs) + 1;
  }

  const days: string[] = [];
  for (let date = new Date(startMs); +date < stopMs; date = unit.getStart(unit.add(date, 1))) {
    days.push(toLocalDate(date));
  }
  return days;
}
