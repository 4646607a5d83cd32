import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { EmptyView } from "@/components/EmptyView";
import { Screen } from "@/components/Screen";

import { PostList } from "./PostList";
import { useRiderPostsQuery } from "./queries";

export function MyPostsScreen({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useRiderPostsQuery(accountId);
  return (
    <Screen title={t("community.rider.myTitle")} scrollable={false}>
      <PostList
        query={query}
        showsCategory
        empty={
          <EmptyView
            icon="text-box-outline"
            title={t("community.empty")}
            message={t("community.rider.myEmptyMessage")}
            action={{
              label: t("community.compose.action"),
              variant: "filled",
              disabled: !isOnline,
              onPress: () => navigation.navigate("ComposePost", { category: "ride" }),
            }}
          />
        }
      />
    </Screen>
  );
}
