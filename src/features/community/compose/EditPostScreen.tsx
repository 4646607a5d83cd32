import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";

import { useUpdatePostMutation } from "../mutations";
import type { Post } from "../types";
import { PostForm } from "./PostForm";
import { postSchema, type PostFormValues } from "./postSchema";

export function EditPostScreen({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: updatePost } = useUpdatePostMutation(post.id);
  const { category, title, body, photos } = post;
  const form = useForm<PostFormValues>({
    resolver: zodResolver(postSchema),
    // The screen opens with a cached post; the fresh one replaces the fields not yet edited.
    values: { category, title, body, photos },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields } = form.formState;
  const { allowLeave } = useDiscardPrompt(Object.keys(dirtyFields).length > 0);

  function handleSaved(): void {
    showToast(t("community.edit.done"));
    allowLeave();
    navigation.goBack();
  }

  return (
    <PostForm
      form={form}
      postId={post.id}
      title={t("community.edit.title")}
      submitLabel={t("common.save")}
      onSave={updatePost}
      onSaved={handleSaved}
    />
  );
}
