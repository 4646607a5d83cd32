import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, sizes } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import type { ColorName } from "./Text";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  /** `outlined` has a card background, for use over a map or a photo. */
  variant?: "plain" | "outlined" | "filled";
  size?: "regular" | "glove";
  color?: ColorName;
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const ICON_COLORS = { plain: "textSecondary", outlined: "text", filled: "onAccent" } as const;

export function IconButton({
  icon,
  label,
  variant = "plain",
  size = "regular",
  color,
  selected,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      style={[styles.button, styles[variant], styles[size], style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={size === "glove" ? 30 : 24}
        color={color ?? (selected ? "accent" : ICON_COLORS[variant])}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.card },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget },
  glove: { width: sizes.gloveTarget, height: sizes.gloveTarget },
  plain: {},
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.accent },
});
