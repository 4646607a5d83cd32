import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { PhotoImage } from "@/features/photos/PhotoImage";
import { useFormat } from "@/hooks/useFormat";
import { colors, radii, spacing } from "@/theme/tokens";

import { CATEGORY_ICONS } from "./categoryIcons";
import { getExcerpt } from "./getExcerpt";
import type { Post } from "./types";

interface PostRowProps {
  post: Post;
  showsExcerpt?: boolean;
}

/** The compact form of a post, for search results and Home. */
export function PostRow({ post, showsExcerpt = false }: PostRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [cover] = post.photos;
  const details = [
    t(`community.categories.${post.category}`),
    post.author?.nickname ?? t("moderation.deletedRider"),
    format.relativeTime(post.createdAt),
  ];

  return (
    <Card
      padded={false}
      style={styles.row}
      onPress={() => navigation.navigate("PostDetail", { postId: post.id })}
    >
      {cover ? (
        <PhotoImage photo={cover} style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon name={CATEGORY_ICONS[post.category]} size={24} color="onAccentSurface" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {post.title}
        </Text>
        {showsExcerpt && post.body ? (
          <Text variant="caption" color="text" numberOfLines={1}>
            {getExcerpt(post.body)}
          </Text>
        ) : null}
        <Text variant="caption" numberOfLines={1}>
          {details.join(" · ")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
  thumbnail: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tag,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, gap: 2, paddingRight: spacing.xs },
});
