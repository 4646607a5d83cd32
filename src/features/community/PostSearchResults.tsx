import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { PagedList } from "@/components/PagedList";

import { PostRow } from "./PostRow";
import { usePostSearchQuery } from "./queries";

export function PostSearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePostSearchQuery(text);
  // A short page with a cursor means that the server stopped at the end of its search window.
  // Continuing on scroll would then read every post in the background.
  const isLastPageFull = query.data?.pages.at(-1)?.items.length === LIMITS.DEFAULT_PAGE_SIZE;
  const hasUnsearchedPosts = query.hasNextPage && !isLastPageFull;

  return (
    <PagedList
      query={{ ...query, hasNextPage: query.hasNextPage && isLastPageFull }}
      scrollResetKey={text}
      keyExtractor={({ id }) => id}
      renderItem={(post) => <PostRow post={post} showsExcerpt />}
      errorTitle={t("community.search.failed")}
      empty={
        <EmptyView
          icon="text-search"
          title={t(hasUnsearchedPosts ? "community.search.noneRecent" : "community.search.none")}
          message={t("community.search.noneMessage")}
        />
      }
      footer={
        hasUnsearchedPosts && (
          <Button label={t("community.search.older")} onPress={() => void query.fetchNextPage()} />
        )
      }
    />
  );
}
