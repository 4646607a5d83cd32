import type { Language } from "@/locales/i18n";

import { formatNumber } from "./formatNumber";

const UNIT_SUFFIXES = {
  en: { hours: " h", minutes: " min", seconds: " s" },
  ko: { hours: "시간", minutes: "분", seconds: "초" },
} as const;

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  const whole = Math.max(0, Math.floor(totalSeconds));
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns "0:58:12". */
export function formatStopwatch(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** Returns "2 h 48 min" or "2시간 48분". Seconds appear only under a minute. */
export function formatDuration(totalSeconds: number, language: Language): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const suffixes = UNIT_SUFFIXES[language];
  const parts = [
    hours > 0 && formatNumber(hours) + suffixes.hours,
    minutes > 0 && minutes + suffixes.minutes,
  ];
  return parts.filter(Boolean).join(" ") || seconds + suffixes.seconds;
}
