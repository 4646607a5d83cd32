import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

/** Fields side by side, which stack on a narrow screen. Give each `fieldStyles.field`. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={fieldStyles.row}>{children}</View>;
}

export const fieldStyles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 150, minWidth: 0 },
});
