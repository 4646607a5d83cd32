import type { Tone } from "@/theme/tokens";

import type { ColorName } from "./Text";

/** The colour of text and icons on each tone's surface. */
export const TONE_COLORS: Record<Tone, ColorName> = {
  neutral: "text",
  accent: "onAccentSurface",
  success: "success",
  warning: "warning",
  danger: "danger",
};
