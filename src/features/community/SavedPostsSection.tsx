import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/QueryView";
import { SectionHeading } from "@/components/SectionHeading";
import { SkeletonList } from "@/components/SkeletonList";

import { NoSavedPostsView } from "./NoSavedPostsView";
import { PostRow } from "./PostRow";
import { useSavedPostsQuery } from "./queries";

const SHOWN_POST_COUNT = 3;

/** The most recently saved posts, with a link to all of them. */
export function SavedPostsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSavedPostsQuery();
  const posts = query.data?.pages[0]?.items.slice(0, SHOWN_POST_COUNT) ?? [];
  const seeAll = {
    label: t("common.seeAll"),
    accessibilityLabel: t("community.saved.seeAll"),
    onPress: () => navigation.navigate("SavedPosts"),
  };

  return (
    <>
      <SectionHeading
        title={t("community.saved.title")}
        action={posts.length > 0 ? seeAll : undefined}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList count={2} />}
        errorTitle={t("community.loadFailed")}
      >
        {() =>
          posts.length > 0 ? (
            posts.map((post) => <PostRow key={post.id} post={post} />)
          ) : (
            <NoSavedPostsView />
          )
        }
      </QueryView>
    </>
  );
}
