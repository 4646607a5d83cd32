import type { TextStyle } from "react-native";

export const colors = {
  background: "#161826",
  card: "#232532",
  /** Skeleton blocks, and tiles that lie on a card. */
  cardRaised: "#313342",
  outline: "#3f424d",
  /** A bar that is compared with an accented one. */
  neutralBar: "#5c6072",
  divider: "#2e303d",
  text: "#e9e9ed",
  textSecondary: "#9397ab",
  accent: "#9184d9",
  accentMuted: "#5d5494",
  accentSurface: "#2b2741",
  onAccentSurface: "#d2cefd",
  onAccent: "#12131e",
  success: "#7cbf8e",
  warning: "#d8a657",
  danger: "#e0786e",
  map: "#1a1c2b",
  pressed: "rgba(233, 233, 237, 0.1)",
  scrim: "rgba(6, 7, 12, 0.72)",
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 6, control: 8, card: 10, sheet: 14 } as const;

export const sizes = { touchTarget: 44, control: 48, gloveTarget: 72 } as const;

export const DISABLED_OPACITY = 0.45;

export const ACCENT_GLOW = "0 0 16px rgba(145, 132, 217, 0.35)";

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

/** Each `foreground` has a contrast of at least 4.5:1 on its `surface`. */
export const tones: Record<Tone, { foreground: string; surface: string; outline: string }> = {
  neutral: { foreground: colors.text, surface: colors.cardRaised, outline: colors.outline },
  accent: { foreground: colors.onAccentSurface, surface: "#353151", outline: colors.accent },
  success: { foreground: colors.success, surface: "#2b383b", outline: "#4a6a5a" },
  warning: { foreground: colors.warning, surface: "#38322f", outline: "#7a6342" },
  danger: { foreground: colors.danger, surface: "#382a33", outline: "#7a4c4e" },
};

export const typography = {
  display: { fontSize: 26, lineHeight: 34, fontWeight: "500" },
  title: { fontSize: 20, lineHeight: 27, fontWeight: "500" },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: "500" },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "500" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  small: { fontSize: 11, lineHeight: 15, fontWeight: "400" },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: "400",
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
