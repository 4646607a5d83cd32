import type { TFunction } from "i18next";

import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import type { Vehicle } from "./queries";

/** Returns "12,480 km". */
export function formatMileage({ mileageKm }: Vehicle, t: TFunction): string {
  return `${formatNumber(mileageKm)} ${t("common.units.km")}`;
}

/** Returns "2023 · 689 cc · 48 rides", without the parts that are unknown or zero. */
export function formatCardSummary(
  { year, displacementCc, rideCount }: Vehicle,
  t: TFunction,
): string {
  return joinDetails([
    year !== null && String(year),
    displacementCc ? `${formatNumber(displacementCc)} ${t("common.units.cc")}` : null,
    rideCount > 0 && t("garage.rideCount", { count: rideCount }),
  ]);
}

/** Returns "2023 · Naked", without the parts that are unknown. */
export function formatYearAndCategory(
  { year, category }: Pick<Vehicle, "year" | "category">,
  t: TFunction,
): string {
  return joinDetails([
    year !== null && String(year),
    category && t(`common.motorcycleCategories.${category}`),
  ]);
}
