import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyView } from "@/components/EmptyView";
import { OverflowMenu } from "@/components/OverflowMenu";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { AuthorAvatar } from "@/features/moderation/AuthorAvatar";
import type { Author } from "@/features/moderation/queries";
import { useBlockItem } from "@/features/moderation/useBlockItem";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { spacing } from "@/theme/tokens";

import { removeAuthorContent } from "./postCache";
import { PostList } from "./PostList";
import { useRiderPostsQuery } from "./queries";

/** Another rider's public posts. */
export function RiderPostsScreen({ rider }: { rider: Author }): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const queryClient = useQueryClient();
  const query = useRiderPostsQuery(rider.id);
  const createBlockItem = useBlockItem(() => {
    removeAuthorContent(queryClient, rider.id);
    goBackIfFocused();
  });

  return (
    <Screen
      title={t("community.rider.title")}
      scrollable={false}
      actions={<OverflowMenu items={[createBlockItem(rider)]} />}
    >
      <PostList
        query={query}
        showsCategory
        header={
          <View style={styles.profile}>
            <AuthorAvatar author={rider} size={56} />
            <Text variant="title" role="heading" style={styles.nickname}>
              {rider.nickname}
            </Text>
          </View>
        }
        empty={
          <EmptyView
            icon="text-box-outline"
            title={t("community.empty")}
            message={t("community.rider.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginVertical: spacing.xs,
  },
  nickname: { flex: 1 },
});
