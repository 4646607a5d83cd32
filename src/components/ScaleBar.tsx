import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

import { Text } from "./Text";

const MAX_WIDTH = 80;
/** From the map's bottom inset to the top of the label at its largest text size. */
export const SCALE_BAR_TOP = 36;

interface ScaleBarProps {
  metersPerPoint: number;
  bottomInset: number;
}

export function ScaleBar({ metersPerPoint, bottomInset }: ScaleBarProps): ReactElement {
  const maxLengthM = metersPerPoint * MAX_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * ([5, 2].find((step) => step * magnitude <= maxLengthM) ?? 1);
  return (
    <View aria-hidden style={[styles.container, { bottom: bottomInset + spacing.md }]}>
      <Text variant="small" tabular maxFontSizeMultiplier={1.3}>
        {lengthM < 1000 ? `${lengthM} m` : `${formatNumber(lengthM / 1000)} km`}
      </Text>
      <View style={[styles.bar, { width: lengthM / metersPerPoint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: spacing.lg },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textSecondary },
});
