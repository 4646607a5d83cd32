import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";

export function NoSavedPostsView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="bookmark-outline"
      title={t("community.saved.emptyTitle")}
      message={t("community.saved.emptyMessage")}
      action={{
        label: t("community.saved.browse"),
        onPress: () => navigation.navigate("Tabs", { screen: "Community" }, { pop: true }),
      }}
    />
  );
}
