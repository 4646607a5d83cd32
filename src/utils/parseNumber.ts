const AMOUNT = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+`;
const UNIT_SUFFIX = /\s*(?:원|won|krw|km|cc|l|리터)$/i;
const MYRIADS = /^(?:([^억만]+)억)?(?:([^억만]*)만)?([^억만]+)?$/;
/** Zero-width and direction marks, which pasted text can carry. */
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const BELOW_MYRIAD = new RegExp(
  `^(?:(${AMOUNT}|)천)?(?:(${AMOUNT}|)백)?(?:(${AMOUNT}|)십)?(${AMOUNT})?$`,
);

/** Sums the matched terms. An empty term stands for 1, as in "천만"; an absent one for 0. */
function sumTerms(
  match: RegExpExecArray | null,
  multipliers: number[],
  parseTerm: (term: string) => number,
): number {
  if (!match) {
    return NaN;
  }
  return multipliers.reduce((sum, multiplier, index) => {
    const term = match[index + 1];
    return term === undefined ? sum : sum + (term === "" ? 1 : parseTerm(term)) * multiplier;
  }, 0);
}

function parseBelowMyriad(text: string): number {
  return sumTerms(BELOW_MYRIAD.exec(text), [1000, 100, 10, 1], (amount) =>
    Number(amount.replaceAll(",", "")),
  );
}

/** In speech "1억 2천" means 1억 2천만, and "1만 5" means 1만 5천. "1만 5원" is literal. */
function isSpokenShorthand(digits: string, input: string): boolean {
  const hasLoneDigit = /[만천백]\d만?$/.test(digits) && !/\d\s*원/.test(input);
  return hasLoneDigit || /억[^만]+$/.test(digits);
}

/**
 * Parses a number as riders type it: "8,500,000", "850만원", "1억 2천만", "１２.５" or "12,480 km".
 * Returns null for empty or ambiguous text, such as "12,5".
 */
export function parseNumber(input: string): number | null {
  const text = input
    .normalize("NFKC")
    .replace(FORMAT_CHARACTERS, "")
    .trim()
    .replace(/^₩\s*/, "")
    .replace(UNIT_SUFFIX, "");
  const sign = text.startsWith("-") ? -1 : 1;
  const digits = text.replace(/^-/, "").replace(/\s*([억만천백십])\s*/g, "$1");
  if (digits === "" || isSpokenShorthand(digits, input)) {
    return null;
  }
  const value = sumTerms(MYRIADS.exec(digits), [1e8, 1e4, 1], parseBelowMyriad);
  // toPrecision removes binary rounding errors, as in 1.1 * 1e8.
  return value < 1e15 ? sign * Number(value.toPrecision(15)) : null;
}
