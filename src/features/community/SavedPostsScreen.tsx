import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";

import { NoSavedPostsView } from "./NoSavedPostsView";
import { PostList } from "./PostList";
import { useSavedPostsQuery } from "./queries";

export function SavedPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSavedPostsQuery();
  return (
    <Screen title={t("community.saved.title")} scrollable={false}>
      <PostList query={query} showsCategory empty={<NoSavedPostsView />} />
    </Screen>
  );
}
