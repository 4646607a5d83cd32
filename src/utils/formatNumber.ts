import type { Language } from "@/locales/i18n";

const numberFormats = new Map<string, Intl.NumberFormat>();

// English and Korean group digits alike. Creating an Intl.NumberFormat is slow on Hermes.
function formatDigits(
  value: number,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): string {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat("en-US", { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

/** Returns "12,480", or "15.4" with a `maxFractionDigits` of 1. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return formatDigits(value, 0, maxFractionDigits);
}

/** Returns kilometres without the unit: "61.0", and "3,912" from 1,000 km. */
export function formatDistanceKm(distanceM: number): string {
  const fractionDigits = distanceM < 999_950 ? 1 : 0;
  return formatDigits(distanceM / 1000, fractionDigits, fractionDigits);
}

/** Returns whole km/h without the unit. */
export function formatSpeedKmh(speedKmh: number): string {
  return formatNumber(speedKmh);
}

function formatKoreanPrice(priceKrw: number): string {
  const won = Math.round(Math.abs(priceKrw));
  const groups = [
    { amount: Math.floor(won / 1e8), unit: "억" },
    { amount: Math.floor(won / 1e4) % 1e4, unit: "만" },
    { amount: won % 1e4, unit: "" },
  ];
  const words = groups
    .filter(({ amount }) => amount > 0)
    .map(({ amount, unit }) => formatNumber(amount) + unit);
  return `${priceKrw < 0 ? "-" : ""}${words.join(" ") || "0"}원`;
}

/** Returns "850만원" or "₩8,500,000". */
export function formatPrice(priceKrw: number, language: Language): string {
  return language === "ko" ? formatKoreanPrice(priceKrw) : `₩${formatNumber(priceKrw)}`;
}

/** Returns "850만원" or "8.5 million won", so that a wrong count of zeros stands out. */
export function formatPriceInWords(priceKrw: number, language: Language): string {
  if (language === "ko") {
    return formatKoreanPrice(priceKrw);
  }
  if (priceKrw >= 1e9) {
    return `${formatNumber(priceKrw / 1e9, 9)} billion won`;
  }
  if (priceKrw >= 1e6) {
    return `${formatNumber(priceKrw / 1e6, 6)} million won`;
  }
  return priceKrw >= 1e3
    ? `${formatNumber(priceKrw / 1e3, 3)} thousand won`
    : `${formatNumber(priceKrw)} won`;
}
