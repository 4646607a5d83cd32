import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

interface TileGridProps {
  aspectRatio?: number;
  children: ReactNode;
}

/** Three equal cells a row. Each child must fill its cell absolutely. */
export function TileGrid({ aspectRatio = 4 / 3, children }: TileGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        child ? (
          <View style={styles.cell}>
            <View style={[styles.content, { aspectRatio }]}>{child}</View>
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  content: { width: "100%" },
});
