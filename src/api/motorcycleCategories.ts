import type { Schemas } from "./client";

export type MotorcycleCategory = Schemas["MotorcycleCategory"];

/** In display order. `common.motorcycleCategories` translates them. */
export const MOTORCYCLE_CATEGORIES = [
  "naked",
  "sport",
  "touring",
  "adventure",
  "cruiser",
  "scooter",
  "offroad",
  "classic",
] as const satisfies readonly MotorcycleCategory[];
