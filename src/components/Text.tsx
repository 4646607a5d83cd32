import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { colors, typography } from "@/theme/tokens";

type TextVariant = keyof typeof typography;
export type ColorName = keyof typeof colors;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for caption, small and overline, and otherwise to `text`. */
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Gives all digits the same width. */
  tabular?: boolean;
  children: ReactNode;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ["caption", "small", "overline"];

export function Text({
  variant = "body",
  color,
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? "textSecondary" : "text");
  return (
    <PaperText
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        typography[variant],
        { color: colors[colorName] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
