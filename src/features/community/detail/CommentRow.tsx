import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import type { MenuItem } from "@/components/OverflowMenu";
import { Text } from "@/components/Text";
import { ContentMenu } from "@/features/moderation/ContentMenu";
import { ModerationNotice } from "@/features/moderation/ModerationNotice";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import { Byline } from "../Byline";
import { useDeleteCommentMutation } from "../mutations";
import { removeAuthorContent } from "../postCache";
import type { Comment } from "../types";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

const AVATAR_SIZE = 32;

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string | undefined;
}

export function CommentRow({ comment, postAuthorId }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const queryClient = useQueryClient();
  const confirmDelete = useDeleteConfirmation("comment");
  const { mutateAsync: deleteComment } = useDeleteCommentMutation();
  const isByPostAuthor = comment.author !== null && comment.author.id === postAuthorId;
  const deleteItem: MenuItem = {
    label: t("common.delete"),
    icon: "trash-can-outline",
    destructive: true,
    disabled: !useIsOnline(),
    onPress: () => confirmDelete(() => deleteComment(comment)),
  };

  return (
    <View>
      <View style={styles.header}>
        <Byline
          author={comment.author}
          avatarSize={AVATAR_SIZE}
          details={[
            isByPostAuthor && t("community.comments.byAuthor"),
            format.relativeTime(comment.createdAt),
          ]}
        />
        <ContentMenu
          contentType="comment"
          contentId={comment.id}
          author={comment.author}
          label={t("community.comments.menu")}
          icon="dots-horizontal"
          ownItems={[deleteItem]}
          onBlocked={(rider) => removeAuthorContent(queryClient, rider.id)}
        />
      </View>
      <View style={styles.body}>
        <Text selectable>{comment.body}</Text>
        <ModerationNotice content={comment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -10,
  },
  body: { gap: spacing.sm, marginLeft: AVATAR_SIZE + 10 },
});
