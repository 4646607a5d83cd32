import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";

import { shiftPeriod, type Period } from "./periods";

/** Returns a title such as "4 Jan – 10 Jan" or "January 2027". */
export function usePeriodTitle(period: Period): string {
  const { t } = useTranslation();
  const format = useFormat();
  switch (period.kind) {
    case "week": {
      const lastDay = addDays(parseISO(shiftPeriod(period, 1).firstDay), -1);
      // No-break spaces make the title wrap between the dates, not inside one.
      return [period.firstDay, lastDay]
        .map((day) => format.date(day).replaceAll(" ", "\u00a0"))
        .join(" – ");
    }
    case "month":
      return format.dateAs(period.firstDay, "monthYear");
    case "year":
      return format.dateAs(period.firstDay, "year");
    case "all":
      return t("statistics.allTimeTitle");
  }
}
