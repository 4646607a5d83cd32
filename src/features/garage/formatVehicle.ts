import type { TFunction } from "i18next";

import { formatNumber } from "@/utils/formatNumber";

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
  return [
    year,
    displacementCc && `${formatNumber(displacementCc)} ${t("common.units.cc")}`,
    rideCount && t("garage.rideCount", { count: rideCount }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Returns "2023 · Naked", without the parts that are unknown. */
export function formatYearAndCategory(
  { year, category }: Pick<Vehicle, "year" | "category">,
  t: TFunction,
): string {
  return [year, category && t(`common.motorcycleCategories.${category}`)]
    .filter(Boolean)
    .join(" · ");
}
