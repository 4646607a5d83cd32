import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { ApiError } from "@/api/errors";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/showToast";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useWriteDraft, type Draft } from "@/hooks/useDraftStorage";

import { useCreatePostMutation } from "../mutations";
import type { Post, PostCategory } from "../types";
import { PostForm } from "./PostForm";
import { isBlank, POST_DRAFT_KEY, postSchema, type PostFormValues } from "./postSchema";

interface DraftEditorProps {
  accountId: string;
  category: PostCategory;
  storedDraft: Draft<PostFormValues> | null;
}

/** Stores every change, so that leaving needs no question. */
export function DraftEditor({ accountId, category, storedDraft }: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const writeDraft = useWriteDraft<PostFormValues>(accountId, POST_DRAFT_KEY);
  const { releasePhotos } = useFormPhotos([]);
  const { mutateAsync: createPost } = useCreatePostMutation();
  const blankValues: PostFormValues = { category, title: "", body: "", photos: [] };
  const form = useForm<PostFormValues>({
    resolver: zodResolver(postSchema),
    defaultValues: storedDraft?.values ?? blankValues,
  });
  const draftId = useRef(storedDraft?.id ?? randomUUID());
  const [hasDraft, setHasDraft] = useState(storedDraft !== null);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // What follows a cleared form is another post, which must not replace one already sent.
          if (isBlank(values)) draftId.current = randomUUID();
          setHasDraft(!isBlank(values));
          writeDraft(isBlank(values) ? null : { id: draftId.current, values });
        },
      }),
    [form, writeDraft],
  );

  async function publish(request: Schemas["UpdatePostRequest"]): Promise<Post> {
    try {
      return await createPost({ ...request, id: draftId.current });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "content_id_conflict")) throw error;
      // An earlier send arrived without an answer, and the rider has deleted that post since.
      draftId.current = randomUUID();
      writeDraft({ id: draftId.current, values: form.getValues() });
      return createPost({ ...request, id: draftId.current });
    }
  }

  function handlePublished(post: Post): void {
    form.reset(blankValues);
    writeDraft(null);
    showToast(t("community.compose.done"));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace("PostDetail", { postId: post.id }));
    }
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("community.compose.discardTitle"),
      message: t("community.compose.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      destructive: true,
    });
    if (!isConfirmed) return;
    void releasePhotos(form.getValues("photos"));
    form.reset(blankValues);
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
      onSave={publish}
      onSaved={handlePublished}
    />
  );
}
