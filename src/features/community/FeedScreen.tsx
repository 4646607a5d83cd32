import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useRequireAccount } from "@/hooks/useRequireAccount";

import { CATEGORY_ICONS } from "./categoryIcons";
import { PostList } from "./PostList";
import { useFeedQuery } from "./queries";
import type { PostCategory } from "./types";
import { useCategoryOptions } from "./useCategoryOptions";

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const isOnline = useIsOnline();
  const categoryOptions = useCategoryOptions();
  const [category, setCategory] = useState<PostCategory>("ride");
  const query = useFeedQuery(category);

  const composePost = (): void =>
    requireAccount(() => navigation.navigate("ComposePost", { category }));

  return (
    <Screen
      largeTitle
      title={t("community.title")}
      scrollable={false}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t("community.search.title")}
            onPress={() => navigation.navigate("PostSearch")}
          />
          <IconButton
            icon="square-edit-outline"
            label={t("community.compose.action")}
            disabled={!isOnline}
            onPress={composePost}
          />
        </>
      }
      header={
        <SegmentedControl
          accessibilityLabel={t("community.compose.category")}
          options={categoryOptions}
          value={category}
          onChange={setCategory}
        />
      }
    >
      <PostList
        query={query}
        scrollResetKey={category}
        empty={
          <EmptyView
            icon={CATEGORY_ICONS[category]}
            title={t("community.empty")}
            message={t(`community.prompts.${category}`)}
            action={{
              label: t("community.compose.action"),
              variant: "filled",
              disabled: !isOnline,
              onPress: composePost,
            }}
          />
        }
      />
    </Screen>
  );
}
