import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";

import { colors } from "@/theme/tokens";

export function Divider(): ReactElement {
  return <PaperDivider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.cardRaised },
});
