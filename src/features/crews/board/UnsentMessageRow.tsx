import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { useCrewChat } from "../CrewChatContext";
import { Bubble } from "./Bubble";
import type { UnsentMessage } from "./messageOutbox";

export function UnsentMessageRow({ message }: { message: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useCrewChat();
  const isOnline = useIsOnline();
  const { id, text, errorCode } = message;
  useAnnouncement(errorCode === null ? null : t("crews.board.failed"));

  if (errorCode === null) {
    return (
      <View style={styles.row}>
        <Bubble
          isOwn
          text={text}
          status={<Text variant="small">{t("crews.board.sending")}</Text>}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Bubble isOwn text={text} status={<Icon name="alert-circle" color="danger" />} />
      <Text variant="caption" color="danger" align="right" role="alert">
        {t("crews.board.failed")}
        {errorCode !== "network" && ` · ${t(`errors.${errorCode}`, t("errors.unknown"))}`}
      </Text>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="text"
          color="textSecondary"
          label={t("common.delete")}
          onPress={() => outbox.discardMessage(id)}
        />
        <Button
          size="small"
          icon="refresh"
          label={t("crews.board.retry")}
          disabled={!isOnline}
          onPress={() => outbox.retryMessage(message)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.md },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: spacing.xl },
});
