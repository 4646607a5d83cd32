import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet, View } from "react-native";

import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { spacing } from "@/theme/tokens";

import { ListCell } from "./ListCell";
import { Notice } from "./Notice";
import { QueryFallback, type QueryState } from "./QueryFallback";
import { Spinner } from "./Spinner";

/** The part of a `useInfiniteQuery` result that the list reads. */
export interface PagedQuery<Item> extends QueryState {
  data: { pages: readonly { items: readonly Item[] }[] } | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export interface PagedListHandle {
  scrollToEnd: () => void;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "extraData" | "getItemType" | "testID"
> {
  query: PagedQuery<Item>;
  /** Replaces the pages' items, for a list that merges in local ones. */
  items?: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  keyExtractor: (item: Item) => string;
  /** Usually an EmptyView. */
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Follows the items while no further page is loading or has failed. */
  footer?: ReactNode;
  skeleton?: ReactNode;
  errorTitle?: string;
  /** Replaces `query.refetch` on pull to refresh. */
  onRefresh?: () => unknown;
  /** The list returns to its top when this changes, as for a new search. */
  scrollResetKey?: string;
  ref?: Ref<PagedListHandle>;
}

/** Has its own page padding and gaps. Put it in a `<Screen scrollable={false}>`. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  empty,
  header,
  footer,
  skeleton,
  errorTitle,
  onRefresh,
  scrollResetKey,
  ref,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControlProps = usePullToRefresh(onRefresh ?? (() => query.refetch()));
  const pages = query.data?.pages;
  const data = useMemo(() => items ?? pages?.flatMap((page) => page.items) ?? [], [items, pages]);

  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => listRef.current?.scrollToEnd() }), []);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) {
      return <Spinner />;
    }
    if (query.isFetchNextPageError) {
      return (
        <Notice
          tone="danger"
          message={t("common.loadMoreFailed")}
          action={{ label: t("common.retry"), onPress: () => void query.fetchNextPage() }}
        />
      );
    }
    return footer;
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={data}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        header ? <View style={[styles.item, styles.header]}>{header}</View> : null
      }
      ListEmptyComponent={
        <View style={styles.item}>
          {pages ? (
            empty
          ) : (
            <QueryFallback query={query} skeleton={skeleton} errorTitle={errorTitle} />
          )}
        </View>
      }
      ListFooterComponent={<View style={styles.item}>{renderFooter()}</View>}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // By default FlashList keeps its position, which hides an item added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md },
});
