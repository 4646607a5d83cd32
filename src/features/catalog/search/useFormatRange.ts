import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { formatNumber } from "@/utils/formatNumber";

import type { Range, RangeFilterName } from "./filters";

/** Returns a function that labels an active range, as in "Up to 125 cc". */
export function useFormatRange(): (name: RangeFilterName, range: Range) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const formatters = { priceKrw: format.price, displacementCc: formatNumber, year: String };

  return (name, { min, max }) => {
    const shape = min === undefined ? "max" : max === undefined ? "min" : "both";
    return t(`catalog.filters.ranges.${name}.${shape}`, {
      min: formatters[name](min ?? 0),
      max: formatters[name](max ?? 0),
    });
  };
}
