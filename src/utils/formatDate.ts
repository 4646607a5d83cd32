import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enGB } from "date-fns/locale/en-GB";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";

import type { Language } from "@/locales/i18n";

import { formatDuration } from "./formatDuration";

/** A string is ISO 8601. One without a time, such as "2027-01-10", is that day in local time. */
export type DateInput = Date | string | number;

const LOCALES = { en: enGB, ko };

const PATTERNS = {
  time: { en: "HH:mm", ko: "HH:mm" },
  timeWithSeconds: { en: "HH:mm:ss", ko: "HH:mm:ss" },
  weekday: { en: "EEE", ko: "EEE" },
  weekdayLong: { en: "EEE", ko: "EEEE" },
  weekdayFull: { en: "EEEE", ko: "EEEE" },
  dayMonth: { en: "d MMM", ko: "M월 d일" },
  full: { en: "d MMM yyyy", ko: "yyyy년 M월 d일" },
  weekdayDayMonth: { en: "EEE d MMM", ko: "M월 d일 (EEE)" },
  month: { en: "MMMM", ko: "M월" },
  monthShort: { en: "MMM", ko: "M월" },
  monthYear: { en: "MMMM yyyy", ko: "yyyy년 M월" },
  year: { en: "yyyy", ko: "yyyy년" },
} as const;

export type DateStyle = keyof typeof PATTERNS;

const WORDS = {
  en: { today: "Today", yesterday: "Yesterday", justNow: "Just now", ago: "ago" },
  ko: { today: "오늘", yesterday: "어제", justNow: "방금", ago: "전" },
} as const;

function toDate(input: DateInput): Date {
  return typeof input === "string" ? parseISO(input) : new Date(input);
}

export function formatDateAs(input: DateInput, style: DateStyle, language: Language): string {
  return format(toDate(input), PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Returns "10 Jan", with the year when it is not the current one. */
export function formatDate(input: DateInput, language: Language, now = new Date()): string {
  return formatDateAs(input, isSameYear(toDate(input), now) ? "dayMonth" : "full", language);
}

/** Returns "Today", "Yesterday", a weekday within the past week, or the date. */
export function formatRelativeDay(input: DateInput, language: Language, now = new Date()): string {
  const daysAgo = differenceInCalendarDays(now, toDate(input));
  if (daysAgo === 0) {
    return WORDS[language].today;
  }
  if (daysAgo === 1) {
    return WORDS[language].yesterday;
  }
  return daysAgo > 1 && daysAgo < 7
    ? formatDateAs(input, "weekdayLong", language)
    : formatDate(input, language, now);
}

/** Returns "Just now", "5 min ago" or "2 h ago" within 24 hours, and then the relative day. */
export function formatRelativeTime(input: DateInput, language: Language, now = new Date()): string {
  const minutesAgo = differenceInMinutes(now, toDate(input));
  if (minutesAgo < 1) {
    return WORDS[language].justNow;
  }
  if (minutesAgo >= 24 * 60) {
    return formatRelativeDay(input, language, now);
  }
  const shownMinutes = minutesAgo < 60 ? minutesAgo : minutesAgo - (minutesAgo % 60);
  return `${formatDuration(shownMinutes * 60, language)} ${WORDS[language].ago}`;
}
