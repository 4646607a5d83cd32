import type { Language } from "@/locales/i18n";
import {
  formatDate,
  formatDateAs,
  formatRelativeDay,
  formatRelativeTime,
  type DateInput,
  type DateStyle,
} from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatPrice, formatPriceInWords } from "@/utils/formatNumber";

import { useLanguage } from "./useLanguage";

export interface Formatters {
  price: (priceKrw: number) => string;
  priceInWords: (priceKrw: number) => string;
  duration: (totalSeconds: number) => string;
  date: (input: DateInput) => string;
  dateAs: (input: DateInput, style: DateStyle) => string;
  time: (input: DateInput) => string;
  relativeDay: (input: DateInput) => string;
  relativeTime: (input: DateInput) => string;
}

function createFormatters(language: Language): Formatters {
  return {
    price: (priceKrw) => formatPrice(priceKrw, language),
    priceInWords: (priceKrw) => formatPriceInWords(priceKrw, language),
    duration: (totalSeconds) => formatDuration(totalSeconds, language),
    date: (input) => formatDate(input, language),
    dateAs: (input, style) => formatDateAs(input, style, language),
    time: (input) => formatDateAs(input, "time", language),
    relativeDay: (input) => formatRelativeDay(input, language),
    relativeTime: (input) => formatRelativeTime(input, language),
  };
}

const FORMATTERS = { en: createFormatters("en"), ko: createFormatters("ko") };

/** Binds the formatters that depend on the language. Import the others from `@/utils`. */
export function useFormat(): Formatters {
  return FORMATTERS[useLanguage()];
}
