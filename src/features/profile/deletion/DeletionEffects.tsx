import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

export function DeletionEffects({ deletesPosts }: { deletesPosts: boolean }): ReactElement {
  const { t } = useTranslation();
  const effects = [
    { key: "deleted", icon: "trash-can-outline" },
    { key: deletesPosts ? "keptMessages" : "keptPosts", icon: "incognito" },
    { key: "crews", icon: "account-group-outline" },
  ] as const;

  return (
    <Card style={styles.card}>
      {effects.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} size={22} color={key === "deleted" ? "danger" : "textSecondary"} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`profile.deletion.effects.${key}.title`)}</Text>
            <Text variant="label" color="textSecondary">
              {t(`profile.deletion.effects.${key}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 14 },
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
