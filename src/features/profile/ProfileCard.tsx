import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CurrentUser } from "@/api/currentUser";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { PhotoAvatar } from "@/features/photos/PhotoAvatar";
import { spacing } from "@/theme/tokens";

export function ProfileCard({ user }: { user: CurrentUser }): ReactElement {
  return (
    <Card glow style={styles.card}>
      <PhotoAvatar name={user.nickname} size={64} />
      <View style={styles.text}>
        <Text variant="title">{user.nickname}</Text>
        <Text variant="caption">{user.email ?? user.phoneNumber}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1 },
});
