import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** An active filter: it shows a cross, and `onPress` removes the filter. */
  removable?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  dropdown?: boolean;
  icon?: IconName;
  /** Less padding, for an icon with a count. */
  compact?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Chip({
  label,
  removable = false,
  selected = removable,
  dropdown = false,
  icon,
  compact = false,
  accessibilityLabel,
  ...touchableProps
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const color = selected ? "onAccentSurface" : "text";
  return (
    <Touchable
      aria-label={accessibilityLabel ?? (removable ? t("common.removeItem", { label }) : label)}
      aria-selected={selected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, compact && styles.compact, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon name="close" size={16} color={color} />}
        {dropdown && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  compact: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
});
