import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ModerationNotice } from "@/features/moderation/ModerationNotice";
import { useFormat } from "@/hooks/useFormat";
import { sizes, spacing } from "@/theme/tokens";

import { Byline } from "./Byline";
import { getExcerpt } from "./getExcerpt";
import { PostActions } from "./PostActions";
import { PostMedia } from "./PostMedia";
import { PostMenu } from "./PostMenu";
import { PublicFigures } from "./ride/PublicFigures";
import type { Post } from "./types";

const CARD_PADDING = 14;

interface PostCardProps {
  post: Post;
  /** For a list that mixes categories. */
  showsCategory?: boolean;
}

export const PostCard = memo(function PostCard({
  post,
  showsCategory = false,
}: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openPost = (): void => navigation.navigate("PostDetail", { postId: post.id });

  return (
    <Card padded={false} testID={`post-${post.id}`}>
      <View style={styles.header}>
        <Byline
          author={post.author}
          details={[
            showsCategory && t(`community.categories.${post.category}`),
            format.relativeTime(post.createdAt),
          ]}
        />
        <PostMenu post={post} icon="dots-horizontal" />
      </View>
      <Touchable onPress={openPost}>
        <PostMedia post={post} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {post.title}
          </Text>
          {post.body ? (
            <Text variant="label" color="textSecondary" numberOfLines={2}>
              {getExcerpt(post.body)}
            </Text>
          ) : null}
          <PublicFigures figures={post.ride} />
          <ModerationNotice content={post} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        <PostActions post={post} onOpenComments={openPost} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.sm,
    paddingLeft: CARD_PADDING,
    paddingRight: spacing.xs,
  },
  text: {
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: CARD_PADDING,
  },
  actions: { paddingVertical: spacing.sm, paddingLeft: CARD_PADDING, paddingRight: 2 },
});
