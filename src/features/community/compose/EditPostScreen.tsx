import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { useLatestFormValues } from "@/hooks/useLatestFormValues";
import { createFormResolver } from "@/utils/createFormResolver";

import { useUpdatePostMutation } from "../mutations";
import type { Post } from "../types";
import { PostForm } from "./PostForm";
import { postSchema, type PostFormValues } from "./postSchema";

function getFormValues({ category, title, body, photos }: Post): PostFormValues {
  return { category, title, body, photos };
}

export function EditPostScreen({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const { mutateAsync: updatePost } = useUpdatePostMutation(post.id);
  const form = useForm<PostFormValues>({
    resolver: createFormResolver(postSchema),
    defaultValues: getFormValues(post),
  });
  useLatestFormValues(form, post, getFormValues);
  const { allowLeave } = useDiscardPrompt(form.formState.isDirty);

  function handleSaved(): void {
    showToast(t("community.edit.done"));
    allowLeave();
    goBackIfFocused();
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
