import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccountId } from "@/api/ApiContext";
import { ModerationNotice } from "@/features/moderation/ModerationNotice";
import { Text } from "@/components/Text";
import { AuthorAvatar } from "@/features/moderation/AuthorAvatar";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import type { Message } from "../types";
import { Bubble } from "./Bubble";
import { NoticeCard } from "./NoticeCard";

const AVATAR_SIZE = 32;
const GROUP_INTERVAL_MINUTES = 5;

interface MessageRowProps {
  message: Message;
  /** The message above it. */
  previous: Message | undefined;
  onOpenMenu: (message: Message) => void;
}

function isSameGroup(message: Message, previous: Message): boolean {
  return (
    message.authorId !== null &&
    message.authorId === previous.authorId &&
    differenceInMinutes(message.sentAt, previous.sentAt) < GROUP_INTERVAL_MINUTES
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  previous,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useAccountId() === message.authorId;
  const startsDay = !previous || !isSameDay(message.sentAt, previous.sentAt);
  const startsGroup = startsDay || !isSameGroup(message, previous);
  const time = (
    <Text variant="small" tabular>
      {format.time(message.sentAt)}
    </Text>
  );

  function renderContent(): ReactElement {
    if (message.notice) return <NoticeCard notice={message.notice} />;
    if (isOwn) {
      return (
        <View style={styles.own}>
          <Bubble isOwn text={message.text} status={time} />
          <ModerationNotice content={message} />
        </View>
      );
    }
    return (
      <View style={styles.other}>
        <View style={styles.avatar}>
          {startsGroup && <AuthorAvatar author={message.author} size={AVATAR_SIZE} />}
        </View>
        <View style={styles.column}>
          {startsGroup && (
            <Text variant="caption" numberOfLines={1}>
              {message.author?.nickname ?? t("moderation.deletedRider")}
            </Text>
          )}
          <Bubble
            isOwn={false}
            text={message.text}
            status={time}
            onOpenMenu={() => onOpenMenu(message)}
          />
        </View>
      </View>
    );
  }

  return (
    <View style={startsGroup ? styles.groupStart : styles.continuation}>
      {startsDay && (
        <Text variant="caption" align="center" role="heading" style={styles.day}>
          {format.relativeDay(message.sentAt)}
        </Text>
      )}
      {renderContent()}
    </View>
  );
});

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  own: { gap: spacing.xs },
  other: { flexDirection: "row", gap: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, gap: spacing.xs },
});
