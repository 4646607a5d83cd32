import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { colors } from "@/theme/tokens";

export function StateDot({ isPaused }: { isPaused: boolean }): ReactElement {
  return (
    <View style={styles.frame}>
      {isPaused ? <Icon name="pause" size={16} color="warning" /> : <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 16, alignItems: "center" },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger },
});
