import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it has one large target and one accessible name. */
export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.control },
  text: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: "white" },
});
