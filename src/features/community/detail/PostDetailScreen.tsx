import { useQueryClient } from "@tanstack/react-query";
import { useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { PagedList, type PagedListHandle } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { Text } from "@/components/Text";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";

import { SaveButton } from "../PostActions";
import { postKeys } from "../postKeys";
import { PostMenu } from "../PostMenu";
import { useCommentsQuery } from "../queries";
import type { Post } from "../types";
import { CommentComposer } from "./CommentComposer";
import { CommentRow } from "./CommentRow";
import { PostContent } from "./PostContent";

export function PostDetailScreen({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const queryClient = useQueryClient();
  const listRef = useRef<PagedListHandle>(null);
  const query = useCommentsQuery(post.id);
  const pages = query.data?.pages;
  // A conversation reads oldest first, so earlier pages load from a button above it.
  const comments = useMemo(() => pages?.flatMap((page) => page.items).reverse(), [pages]);

  function refreshPost(): Promise<unknown> {
    const postRefresh = queryClient.refetchQueries({ queryKey: postKeys.detail(post.id) });
    return Promise.all([postRefresh, query.refetch()]);
  }

  return (
    <Screen
      title={t(`community.categories.${post.category}`)}
      scrollable={false}
      actions={
        <>
          <SaveButton post={post} />
          <PostMenu post={post} onRemoved={goBackIfFocused} />
        </>
      }
      footer={
        post.moderationState === "visible" && (
          <CommentComposer postId={post.id} onSent={() => listRef.current?.scrollToEnd()} />
        )
      }
    >
      <PagedList
        ref={listRef}
        query={{ ...query, hasNextPage: false, isFetchingNextPage: false }}
        items={comments}
        onRefresh={refreshPost}
        keyExtractor={({ id }) => id}
        renderItem={(comment) => <CommentRow comment={comment} postAuthorId={post.author?.id} />}
        skeleton={<SkeletonList count={2} thumbnailSize={32} />}
        errorTitle={t("community.comments.loadFailed")}
        header={
          <>
            <PostContent post={post} />
            <Divider />
            <Text variant="bodyStrong" role="heading">
              {t("community.comments.count", { count: post.commentCount })}
            </Text>
            {query.hasNextPage && (
              <Button
                variant="neutral"
                size="small"
                label={t("community.comments.earlier")}
                loading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        }
        empty={
          post.moderationState === "visible" && (
            <Text variant="label" color="textSecondary">
              {t("community.comments.empty")}
            </Text>
          )
        }
      />
    </Screen>
  );
}
