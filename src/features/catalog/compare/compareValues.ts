export type BestValue = "highest" | "lowest" | null;

interface ComparedValue {
  value: number | null;
  /** The value's share of the largest one, from 0 to 1. */
  ratio: number;
  isBest: boolean;
}

/** A value is best only if it beats another known value. A missing value is never ranked. */
export function compareValues(
  values: readonly (number | null)[],
  best: BestValue,
): ComparedValue[] {
  const knownValues = values.filter((value) => value !== null);
  const extremes = { highest: Math.max(...knownValues), lowest: Math.min(...knownValues) };
  const hasBest = best !== null && extremes.highest > extremes.lowest;
  return values.map((value) => ({
    value,
    ratio: value === null ? 0 : value / extremes.highest,
    isBest: hasBest && value === extremes[best],
  }));
}
