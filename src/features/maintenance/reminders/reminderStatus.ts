import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { Reading, Reminder } from "../types";

/** Converts a distance to days, only to rank it against a period. */
const NOMINAL_KM_PER_DAY = 25;
const SOON_MIN_PROGRESS = 0.75;
const SOON_MAX_DAYS = 30;

interface Countdown {
  unit: "km" | "days";
  /** Negative when overdue. */
  remaining: number;
  /** The used share of the interval. Above 1 when overdue. */
  progress: number;
}

/** The countdown is that of the interval which ends first. */
export interface ReminderStatus extends Countdown {
  reminder: Reminder;
  urgency: "later" | "soon" | "due";
}

export function getBaseline({ lastService, startOn, startMileageKm }: Reminder): Reading {
  return lastService ?? { occurredOn: startOn, mileageKm: startMileageKm };
}

export function getDueMileageKm(reminder: Reminder): number | null {
  const { intervalKm } = reminder;
  return intervalKm === null ? null : getBaseline(reminder).mileageKm + intervalKm;
}

/** `usedAmount` is negative when the baseline is ahead of the vehicle's mileage or of today. */
function createCountdown(unit: Countdown["unit"], interval: number, usedAmount: number): Countdown {
  const elapsed = Math.max(usedAmount, 0);
  return { unit, remaining: interval - elapsed, progress: elapsed / interval };
}

function listCountdowns(reminder: Reminder, mileageKm: number, today: Date): Countdown[] {
  const { intervalKm, intervalMonths } = reminder;
  const baseline = getBaseline(reminder);
  const countdowns: Countdown[] = [];
  if (intervalKm !== null) {
    countdowns.push(createCountdown("km", intervalKm, mileageKm - baseline.mileageKm));
  }
  if (intervalMonths !== null) {
    const start = parseISO(baseline.occurredOn);
    const intervalDays = differenceInCalendarDays(addMonths(start, intervalMonths), start);
    countdowns.push(createCountdown("days", intervalDays, differenceInCalendarDays(today, start)));
  }
  return countdowns;
}

function estimateRemainingDays({ unit, remaining }: Countdown): number {
  return unit === "km" ? remaining / NOMINAL_KM_PER_DAY : remaining;
}

function compareCountdowns(first: Countdown, second: Countdown): number {
  return estimateRemainingDays(first) - estimateRemainingDays(second);
}

function getUrgency(countdown: Countdown): ReminderStatus["urgency"] {
  if (countdown.remaining <= 0) return "due";
  const isSoon =
    countdown.progress >= SOON_MIN_PROGRESS && estimateRemainingDays(countdown) <= SOON_MAX_DAYS;
  return isSoon ? "soon" : "later";
}

/** Nearest first. */
export function calculateStatuses(
  reminders: readonly Reminder[],
  mileageKm: number,
  today = new Date(),
): ReminderStatus[] {
  return reminders
    .flatMap((reminder) => {
      const [nearest] = listCountdowns(reminder, mileageKm, today).sort(compareCountdowns);
      return nearest ? [{ ...nearest, reminder, urgency: getUrgency(nearest) }] : [];
    })
    .sort(compareCountdowns);
}
