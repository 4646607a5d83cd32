// Korean riders write these brands in Latin letters, and use the Hangul spelling only to search.
const INITIALISM = /^[A-Z]{2,3}$/;

/** Returns 혼다 in Korean and Honda in English. BMW is BMW in both. */
export function formatBrand(name: string, nameKo: string | null, language: string): string {
  return language === "ko" && nameKo && !INITIALISM.test(name) ? nameKo : name;
}
