import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { SectionHeading } from "@/components/SectionHeading";
import { spacing } from "@/theme/tokens";

/** Links to the parts of the app that need no account. */
export function GuestLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t("home.guest.title")} />
      <Card style={styles.card}>
        <ListRow
          icon="motorbike"
          title={t("home.guest.models.title")}
          subtitle={t("home.guest.models.subtitle")}
          onPress={() => navigation.navigate("ModelSearch")}
        />
        <Divider />
        <ListRow
          icon="forum-outline"
          title={t("home.guest.posts.title")}
          subtitle={t("home.guest.posts.subtitle")}
          onPress={() => navigation.navigate("Tabs", { screen: "Community" })}
        />
        <Divider />
        <ListRow
          icon="tag-outline"
          title={t("home.guest.listings.title")}
          subtitle={t("home.guest.listings.subtitle")}
          onPress={() => navigation.navigate("Tabs", { screen: "Market" })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
});
