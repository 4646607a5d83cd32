import type { ProviderProps } from "react-native-paper";

import { colors } from "./tokens";

/**
 * The tokens in the form that react-native-paper takes. It does not extend MD3DarkTheme, because
 * Paper's Babel plugin cannot rewrite that import and then bundles every component.
 */
export const materialTheme: ProviderProps["theme"] = {
  dark: true,
  roundness: 2,
  colors: {
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentSurface,
    onPrimaryContainer: colors.onAccentSurface,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.cardRaised,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
