import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { EmptyView } from "@/components/EmptyView";
import { QueryFallback } from "@/components/QueryFallback";
import { Skeleton } from "@/components/Skeleton";
import { radii, spacing } from "@/theme/tokens";

import { useMyCrewsQuery } from "../queries";
import { ScheduleCard } from "../schedules/ScheduleCard";
import type { Message } from "../types";
import { MessageList } from "./MessageList";
import { MessageMenu } from "./MessageMenu";
import { useBoard } from "./useBoard";
import { useReadPosition } from "./useReadPosition";
import { useUnsentMessages } from "./useUnsentMessages";
import { useMessageAnnouncements } from "./useMessageAnnouncements";

const NO_MESSAGES: readonly Message[] = [];

export function BoardTab({ crewId }: { crewId: string }): ReactElement {
  const { t } = useTranslation();
  const { query, olderMessages } = useBoard(crewId);
  const messages = query.data?.messages ?? NO_MESSAGES;
  const unsentMessages = useUnsentMessages(crewId, messages);
  const nextSchedule = useMyCrewsQuery().data?.find(({ id }) => id === crewId)?.nextSchedule;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  useReadPosition(crewId, query.data?.syncedSeq ?? 0);
  useMessageAnnouncements(crewId);

  return (
    <>
      {nextSchedule && !isKeyboardVisible && (
        <View style={styles.pinned}>
          <ScheduleCard compact schedule={nextSchedule} />
        </View>
      )}
      {query.data && messages.length + unsentMessages.length > 0 ? (
        <MessageList
          messages={messages}
          unsentMessages={unsentMessages}
          olderMessages={olderMessages}
          onOpenMenu={setMenuMessage}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.state}>
          {query.data ? (
            <EmptyView
              icon="forum-outline"
              title={t("crews.board.emptyTitle")}
              message={t("crews.board.emptyMessage")}
            />
          ) : (
            <QueryFallback
              query={query}
              skeleton={<BoardSkeleton />}
              errorTitle={t("crews.board.loadFailed")}
            />
          )}
        </ScrollView>
      )}
      <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />
    </>
  );
}

function BoardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      <Skeleton width="64%" height={60} style={styles.bubble} />
      <Skeleton width="46%" height={44} style={styles.bubble} />
      <Skeleton width="58%" height={44} style={[styles.bubble, styles.ownBubble]} />
      <Skeleton width="70%" height={60} style={styles.bubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  state: { flexGrow: 1, padding: spacing.lg },
  skeleton: { flex: 1, justifyContent: "flex-end", gap: spacing.md },
  bubble: { borderRadius: radii.card },
  ownBubble: { alignSelf: "flex-end" },
});
