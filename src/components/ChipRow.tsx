import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling, for forms and sheets. */
  wrap?: boolean;
}

/** Expects a parent with page padding: the scrolling row extends over it to the screen's edges. */
export function ChipRow({ children, wrap = false }: ChipRowProps): ReactElement {
  if (wrap) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrolling}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrolling: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
