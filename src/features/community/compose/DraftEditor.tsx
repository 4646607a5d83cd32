import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/showToast";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import type { Draft } from "@/hooks/useDraftStorage";
import { useFormDraft } from "@/hooks/useFormDraft";
import { createFormResolver } from "@/utils/createFormResolver";

import { useCreatePostMutation } from "../mutations";
import type { Post, PostCategory } from "../types";
import { PostForm } from "./PostForm";
import { isBlank, POST_DRAFT_KEY, postSchema, type PostFormValues } from "./postSchema";

interface DraftEditorProps {
  accountId: string;
  category: PostCategory;
  storedDraft: Draft<PostFormValues> | null;
}

export function DraftEditor({ accountId, category, storedDraft }: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation({
    title: t("community.compose.discardTitle"),
    message: t("community.compose.discardMessage"),
  });
  const { releasePhotos } = useFormPhotos([]);
  const { mutateAsync: createPost } = useCreatePostMutation();
  const blankValues: PostFormValues = { category, title: "", body: "", photos: [] };
  const form = useForm<PostFormValues>({
    resolver: createFormResolver(postSchema),
    defaultValues: storedDraft?.values ?? blankValues,
  });
  const { hasDraft, publishDraft, clearDraft } = useFormDraft(form, {
    accountId,
    storageKey: POST_DRAFT_KEY,
    storedDraft,
    initialValues: blankValues,
    idConflictCode: "content_id_conflict",
    isBlank,
  });

  function handlePublished(post: Post): void {
    clearDraft();
    showToast(t("community.compose.done"));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace("PostDetail", { postId: post.id }));
    }
  }

  async function confirmAndDiscard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    void releasePhotos(form.getValues("photos"));
    clearDraft();
  }

  return (
    <PostForm
      form={form}
      title={t("community.compose.screenTitle")}
      subtitle={hasDraft ? t("community.compose.draftSaved") : undefined}
      submitLabel={t("community.compose.submit")}
      actions={
        hasDraft && (
          <IconButton
            icon="trash-can-outline"
            label={t("community.compose.discard")}
            onPress={() => void confirmAndDiscard()}
          />
        )
      }
      onSave={(request) => publishDraft((id) => createPost({ ...request, id }))}
      onSaved={handlePublished}
    />
  );
}
