import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { sizes, spacing } from "@/theme/tokens";

import { AuthorAvatar } from "./AuthorAvatar";
import type { Author } from "./queries";

interface RiderRowProps {
  rider: Author;
  title?: string;
  subtitle: string;
  /** A tag or a control, at the end of the row. */
  children: ReactNode;
}

export function RiderRow({
  rider,
  title = rider.nickname,
  subtitle,
  children,
}: RiderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AuthorAvatar author={rider} size={40} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  trailing: { justifyContent: "center" },
});
