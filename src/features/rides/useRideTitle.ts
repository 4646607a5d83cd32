import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";

import type { ServerRide } from "./types";

function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" | "night" {
  if (hour < 5 || hour >= 21) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** Returns a function that gives a ride's own title, or one such as "Sunday morning ride". */
export function useRideTitle(): (ride: Pick<ServerRide, "title" | "startedAt">) => string {
  const { t } = useTranslation();
  const format = useFormat();

  return ({ title, startedAt }) =>
    title ??
    t(`rides.defaultTitle.${getDayPeriod(new Date(startedAt).getHours())}`, {
      weekday: format.dateAs(startedAt, "weekdayFull"),
    });
}
