import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text, type ColorName } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "filled" | "outlined" | "neutral" | "text" | "danger";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** `filled` is for a screen's one main action. `neutral` has a grey outline. */
  variant?: ButtonVariant;
  /** Minimum heights: 44, 48, 56 and 72. */
  size?: "small" | "regular" | "large" | "glove";
  icon?: IconName;
  /** Overrides the variant's label colour. */
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: "onAccent",
  outlined: "accent",
  neutral: "text",
  text: "accent",
  danger: "danger",
};

const LABEL_VARIANTS = {
  small: "bodyStrong",
  regular: "bodyStrong",
  large: "heading",
  glove: "title",
} as const;

export function Button({
  label,
  variant = "outlined",
  size = "regular",
  icon,
  color = LABEL_COLORS[variant],
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[size], styles[variant], loading && styles.loading, style]}
      {...touchableProps}
    >
      {loading && <Spinner color={color} />}
      {icon && !loading && <Icon name={icon} size={size === "glove" ? 24 : 20} color={color} />}
      <Text variant={LABEL_VARIANTS[size]} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.control },
  large: { minHeight: 56 },
  glove: { minHeight: sizes.gloveTarget, paddingHorizontal: spacing.md, borderRadius: radii.card },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.accent },
  neutral: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: 0 },
  danger: { borderWidth: 1, borderColor: colors.danger },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
