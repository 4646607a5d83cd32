import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/client";
import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import { AuthorAvatar } from "./AuthorAvatar";
import { useUnblockMutation } from "./queries";

export function BlockedRiderRow({ block }: { block: Schemas["BlockResponse"] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables: pendingId } = useUnblockMutation();
  const { id, nickname } = block.rider;

  function unblockRider(): void {
    mutate(id, {
      onSuccess: () => showToast(t("moderation.blocked.done", { nickname })),
      onError: (error) => showToast(getErrorMessage(error), "error"),
    });
  }

  return (
    <Card style={styles.row}>
      <AuthorAvatar author={block.rider} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {nickname}
        </Text>
        <Text variant="caption">{format.date(block.createdAt)}</Text>
      </View>
      <Button
        size="small"
        variant="neutral"
        label={t("moderation.blocked.unblock")}
        accessibilityLabel={t("moderation.blocked.unblockRider", { nickname })}
        loading={isPending && pendingId === id}
        disabled={!isOnline}
        onPress={unblockRider}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
