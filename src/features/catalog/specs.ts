/** The largest engine that Korea's moped licence (원동기장치자전거 면허) covers. */
export const LICENCE_BOUNDARY_CC = 125;

/** The numeric specifications, in display order. `best` is null where it depends on the rider. */
export const SPECS = [
  { field: "displacementCc", unit: "cc", best: null },
  { field: "powerHp", unit: "hp", best: "highest" },
  { field: "weightKg", unit: "kg", best: "lowest" },
  { field: "seatHeightMm", unit: "mm", best: null },
  { field: "fuelL", unit: "L", best: "highest" },
] as const;
