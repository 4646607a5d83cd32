import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing, tones, type Tone } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_COLORS } from "./toneColors";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = "neutral", icon, style }: TagProps): ReactElement {
  // The outer row keeps the tag at its text's width in a column, without overriding alignItems.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.tag, { backgroundColor: tones[tone].surface }]}>
        {icon && <Icon name={icon} size={13} color={TONE_COLORS[tone]} />}
        <Text variant="small" color={TONE_COLORS[tone]} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
