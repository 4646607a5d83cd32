import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "./Text";

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string;
  /** Shown opposite the label, such as a character count. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  accessory,
  style,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(label && error ? `${label}: ${error}` : error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
          {accessory}
        </View>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});

/** The outlined box of inputs and selects. */
export const fieldBoxStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
