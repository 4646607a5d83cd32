import type { TFunction } from "i18next";

import { joinDetails } from "@/utils/joinDetails";

import type { Crew } from "./types";

/** Returns "Seoul · Touring · 24 members". */
export function formatCrewSummary({ region, style, memberCount }: Crew, t: TFunction): string {
  return joinDetails([
    t(`common.regions.${region}`),
    t(`crews.styles.${style}`),
    t("crews.memberCount", { count: memberCount }),
  ]);
}
