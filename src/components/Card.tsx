import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { ACCENT_GLOW, colors, radii, spacing, tones, type Tone } from "@/theme/tokens";

import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Makes the card one button. Screen readers cannot reach controls nested in it. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Colours the outline. */
  tone?: Tone;
  /** At most one element of a screen glows. */
  glow?: boolean;
  /** Set to false for content that reaches the edges, such as a photo. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  tone = "neutral",
  glow = false,
  padded = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    { borderColor: tones[tone].outline },
    padded && styles.padded,
    glow && styles.glow,
    style,
  ];
  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={cardStyle}
        {...viewProps}
      />
    );
  }
  return <View aria-label={accessibilityLabel} style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  padded: { paddingHorizontal: 14, paddingVertical: spacing.md },
  glow: { borderColor: colors.accent, boxShadow: ACCENT_GLOW },
});
