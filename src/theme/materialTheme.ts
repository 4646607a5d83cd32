import { MD3DarkTheme, type MD3Theme } from "react-native-paper";

import { colors } from "./tokens";

/** The tokens in the form that react-native-paper takes. */
export const materialTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: 2,
  colors: {
    ...MD3DarkTheme.colors,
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
