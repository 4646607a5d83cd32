import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { spacing } from "@/theme/tokens";

import type { Message } from "../types";
import type { UnsentMessage } from "./messageOutbox";
import { MessageRow } from "./MessageRow";
import { UnsentMessageRow } from "./UnsentMessageRow";
import type { LiveBoard } from "./useBoard";

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const MAINTAINED_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

type Row = Message | UnsentMessage;

interface MessageListProps {
  messages: readonly Message[];
  unsentMessages: readonly UnsentMessage[];
  olderMessages: LiveBoard["olderMessages"];
  onOpenMenu: (message: Message) => void;
}

/** Inverted, so that older messages are appended and the keyboard keeps the latest in view. */
export function MessageList({
  messages,
  unsentMessages,
  olderMessages,
  onOpenMenu,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Row>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const rows = useMemo(
    () => [...messages, ...unsentMessages].reverse(),
    [messages, unsentMessages],
  );
  const sendingId = unsentMessages.filter(({ errorCode }) => errorCode === null).at(-1)?.id;

  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  function renderRow({ item, index }: { item: Row; index: number }): ReactElement {
    if (!("seq" in item)) return <UnsentMessageRow message={item} />;
    const previous = messages[rows.length - index - 2];
    return <MessageRow message={item} previous={previous} onOpenMenu={onOpenMenu} />;
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        initialNumToRender={15}
        maintainVisibleContentPosition={MAINTAINED_POSITION}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        scrollEventThrottle={100}
        onEndReached={olderMessages.isError ? undefined : olderMessages.loadPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          <View style={styles.top}>
            {olderMessages.isPending && <Spinner />}
            {olderMessages.isError && (
              <Notice
                tone="danger"
                message={t("common.loadMoreFailed")}
                action={{ label: t("common.retry"), onPress: olderMessages.loadPage }}
              />
            )}
          </View>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          variant="outlined"
          icon="chevron-down"
          label={t("crews.board.jumpToLatest")}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  top: { paddingTop: spacing.sm },
  jumpButton: { position: "absolute", right: spacing.lg, bottom: spacing.md },
});
