const NO_BREAK_SPACE = "\u00a0";

/** Returns "Yesterday · 1 h 47 min", which wraps only after a separator. Skips empty values. */
export function joinDetails(details: readonly (string | null | false)[]): string {
  return details
    .flatMap((detail) => (detail ? detail.replaceAll(" ", NO_BREAK_SPACE) : []))
    .join(`${NO_BREAK_SPACE}· `);
}
