import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { ModerationNotice } from "@/features/moderation/ModerationNotice";
import { useFormat } from "@/hooks/useFormat";

import { Byline } from "../Byline";
import { PostActions } from "../PostActions";
import { PostRideCard } from "../ride/PostRideCard";
import type { Post } from "../types";
import { PostPhotos } from "./PostPhotos";

/** The whole post, above its comments. */
export function PostContent({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <ModerationNotice content={post} />
      <Byline
        author={post.author}
        details={[format.relativeTime(post.createdAt), post.editedAt && t("community.post.edited")]}
      />
      <Text variant="title" role="heading" selectable>
        {post.title}
      </Text>
      <PostPhotos photos={post.photos} />
      {post.body ? (
        <Text selectable style={styles.body}>
          {post.body}
        </Text>
      ) : null}
      {post.ride && <PostRideCard postId={post.id} ride={post.ride} />}
      <PostActions post={post} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { fontSize: 16, lineHeight: 25 },
});
