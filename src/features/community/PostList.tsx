import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";

import { PostCard } from "./PostCard";
import type { PostListQuery } from "./queries";

interface PostListProps {
  query: PostListQuery;
  empty: ReactNode;
  header?: ReactNode;
  showsCategory?: boolean;
  scrollResetKey?: string;
}

export function PostList({ showsCategory, ...listProps }: PostListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...listProps}
      keyExtractor={({ id }) => id}
      // A card is recycled into one of the same structure.
      getItemType={({ photos }) => (photos.length > 0 ? "photo" : "text")}
      renderItem={(post) => <PostCard post={post} showsCategory={showsCategory} />}
      skeleton={<SkeletonList shape="card" />}
      errorTitle={t("community.loadFailed")}
    />
  );
}
