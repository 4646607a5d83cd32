import type { TFunction } from "i18next";

import { formatNumber } from "@/utils/formatNumber";

import type { ServiceKind } from "./types";

export function formatKm(distanceKm: number, t: TFunction): string {
  return t("maintenance.km", { value: formatNumber(distanceKm) });
}

export function formatServiceName({ serviceType, customName }: ServiceKind, t: TFunction): string {
  return customName || t(`maintenance.types.${serviceType}`);
}
