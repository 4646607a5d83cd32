import { colors } from "./tokens";

/** The strokes of a route, bottom first. The casing keeps the line legible on light map tiles. */
export const ROUTE_STROKES = [
  { color: "rgba(145, 132, 217, 0.16)", width: 13 },
  { color: colors.onAccent, width: 6.5 },
  { color: colors.accent, width: 4 },
] as const;

/** Translucent, so that roads ridden often look brighter. */
export const OVERLAID_ROUTE_STROKES = [{ color: "rgba(160, 148, 232, 0.7)", width: 2.5 }] as const;

export const DOTTED_STROKE = { color: colors.textSecondary, width: 2.5, gap: 5 } as const;

export const ROUTE_MARKERS = {
  start: { color: colors.success, radius: 6, haloRadius: 0 },
  end: { color: colors.onAccentSurface, radius: 6, haloRadius: 0 },
  rider: { color: "white", radius: 6, haloRadius: 20 },
} as const;

export const MARKER_BORDER = { color: colors.onAccent, width: 2.5 } as const;

export const MARKER_HALO_COLOR = "rgba(145, 132, 217, 0.28)";
