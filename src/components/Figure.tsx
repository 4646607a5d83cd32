import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text, type ColorName } from "./Text";

interface FigureProps {
  /** Already formatted, such as "142.6". */
  value: string;
  unit?: string;
  label?: string;
  /** Font sizes: 17, 22, 34 and 108. `hero` is the live speed, with its unit underneath. */
  size?: "small" | "medium" | "large" | "hero";
  align?: "left" | "center" | "right";
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const MAX_FONT_SCALES = { small: 2, medium: 1.6, large: 1.3, hero: 1 } as const;

export function Figure({
  value,
  unit,
  label,
  size = "medium",
  align = "left",
  color,
  style,
  testID,
}: FigureProps): ReactElement {
  const isHero = size === "hero";
  return (
    <View
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(" ")}
      style={style}
      testID={testID}
    >
      {label ? (
        <Text variant="caption" align={align}>
          {label}
        </Text>
      ) : null}
      <Text
        variant="heading"
        tabular
        align={align}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
        style={styles[size]}
      >
        {value}
        {unit && !isHero ? <Text variant="caption"> {unit}</Text> : null}
      </Text>
      {unit && isHero ? (
        <Text variant="overline" align={align}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  small: { fontSize: 17, lineHeight: 23 },
  medium: { fontSize: 22, lineHeight: 28 },
  large: { fontSize: 34, lineHeight: 42 },
  hero: { fontSize: 108, lineHeight: 120, letterSpacing: -2 },
});
