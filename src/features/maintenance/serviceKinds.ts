import type { IconName } from "@/components/Icon";
import type { Vehicle } from "@/features/garage/queries";

import type { Reminder, ServiceType } from "./types";

type Category = Vehicle["category"];
export type Interval = Pick<Reminder, "intervalKm" | "intervalMonths">;

export const SERVICE_ICONS: Record<ServiceType, IconName> = {
  engine_oil: "oil",
  chain: "link-variant",
  tyres: "tire",
  brakes: "car-brake-alert",
  inspection: "clipboard-check-outline",
  custom: "wrench-outline",
};

export const SERVICE_TYPES = Object.keys(SERVICE_ICONS) as ServiceType[];

const DEFAULT_INTERVALS: Record<ServiceType, Interval> = {
  engine_oil: { intervalKm: 5000, intervalMonths: 12 },
  chain: { intervalKm: 500, intervalMonths: null },
  tyres: { intervalKm: 10_000, intervalMonths: 60 },
  brakes: { intervalKm: 10_000, intervalMonths: 24 },
  inspection: { intervalKm: null, intervalMonths: 24 },
  custom: { intervalKm: null, intervalMonths: null },
};

const CATEGORY_INTERVALS: Partial<
  Record<NonNullable<Category>, Partial<Record<ServiceType, Interval>>>
> = {
  scooter: { engine_oil: { intervalKm: 2000, intervalMonths: 6 } },
  sport: { tyres: { intervalKm: 7000, intervalMonths: 60 } },
  offroad: {
    engine_oil: { intervalKm: 2000, intervalMonths: 6 },
    chain: { intervalKm: 300, intervalMonths: null },
    tyres: { intervalKm: 5000, intervalMonths: 60 },
  },
};

/** A scooter has a belt drive. */
export function listServiceTypes(category: Category): ServiceType[] {
  return SERVICE_TYPES.filter((type) => type !== "chain" || category !== "scooter");
}

export function suggestInterval(type: ServiceType, category: Category): Interval {
  return (category && CATEGORY_INTERVALS[category]?.[type]) ?? DEFAULT_INTERVALS[type];
}
