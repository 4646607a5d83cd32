import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { FullScreenOverlay } from "@/components/FullScreenOverlay";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, spacing } from "@/theme/tokens";

function ignoreCloseRequest(): void {}

/** Blocks a form while picked photos are compressed, so that it cannot be submitted without them. */
export function ImportOverlay({ remainingCount }: { remainingCount: number }): ReactElement {
  const { t } = useTranslation();
  const message = t("photos.field.preparing", { count: remainingCount });
  useAnnouncement(message);

  return (
    <FullScreenOverlay label={message} onClose={ignoreCloseRequest}>
      <View style={styles.scrim}>
        <Card padded={false} style={styles.card}>
          <Spinner size="large" />
          <Text variant="bodyStrong" align="center">
            {message}
          </Text>
        </Card>
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  card: { alignItems: "center", gap: spacing.md, padding: spacing.xl },
});
