import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import type { IconName } from "@/components/Icon";
import type { MenuItem } from "@/components/OverflowMenu";
import { ContentMenu } from "@/features/moderation/ContentMenu";

import { useDeletePostMutation } from "./mutations";
import { removeAuthorContent } from "./postCache";
import { useWithdrawRouteItem } from "./ride/useWithdrawRouteItem";
import type { Post } from "./types";
import { useDeleteConfirmation } from "./useDeleteConfirmation";

interface PostMenuProps {
  post: Post;
  icon?: IconName;
  /** The post was deleted, or its author was blocked. */
  onRemoved?: () => void;
}

export function PostMenu({ post, icon, onRemoved }: PostMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const confirmDelete = useDeleteConfirmation("post");
  const { mutateAsync: deletePost } = useDeletePostMutation();
  const createWithdrawItem = useWithdrawRouteItem();

  const ownItems: MenuItem[] = [
    {
      label: t("common.edit"),
      icon: "pencil-outline",
      disabled: !isOnline || post.moderationState !== "visible",
      onPress: () => navigation.navigate("EditPost", { postId: post.id }),
    },
    ...(post.ride?.showRoute ? [createWithdrawItem(post.id)] : []),
    {
      label: t("common.delete"),
      icon: "trash-can-outline",
      destructive: true,
      disabled: !isOnline,
      onPress: () => confirmDelete(() => deletePost(post.id).then(onRemoved)),
    },
  ];

  return (
    <ContentMenu
      contentType="post"
      contentId={post.id}
      author={post.author}
      label={t("community.post.menu")}
      icon={icon}
      ownItems={ownItems}
      onBlocked={(rider) => {
        removeAuthorContent(queryClient, rider.id);
        onRemoved?.();
      }}
    />
  );
}
