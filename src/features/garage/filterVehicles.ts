import { MOTORCYCLE_CATEGORIES, type MotorcycleCategory } from "@/api/motorcycleCategories";

import type { Vehicle } from "./queries";

interface FilteredVehicles {
  /** The categories that the vehicles have, in display order. */
  categories: MotorcycleCategory[];
  /** Null for all vehicles, also when no vehicle has the requested category any more. */
  activeCategory: MotorcycleCategory | null;
  matches: Vehicle[];
}

export function filterVehicles(
  vehicles: Vehicle[],
  requestedCategory: MotorcycleCategory | null,
): FilteredVehicles {
  const categories = MOTORCYCLE_CATEGORIES.filter((category) =>
    vehicles.some((vehicle) => vehicle.category === category),
  );
  const activeCategory = categories.find((category) => category === requestedCategory) ?? null;
  const matches = vehicles.filter(
    ({ category }) => activeCategory === null || category === activeCategory,
  );
  return { categories, activeCategory, matches };
}
