import type { TFunction } from "i18next";

import { formatNumber } from "@/utils/formatNumber";

import type { ServiceKind } from "./types";

export function formatKm(distanceKm: number, t: TFunction): string {
  return t("maintenance.km", { value: formatNumber(distanceKm) });
}

/** As on a receipt: "15,400원", where a bike's price would read "1만 5,400원". */
export function formatCost(costKrw: number, t: TFunction): string {
  return t("maintenance.won", { value: formatNumber(costKrw) });
}

export function formatServiceName({ serviceType, customName }: ServiceKind, t: TFunction): string {
  return customName || t(`maintenance.types.${serviceType}`);
}
