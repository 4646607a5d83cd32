import type { ReactElement, ReactNode } from "react";
import { FormProvider, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { FormChips } from "@/components/FormChips";
import { Screen } from "@/components/Screen";
import { SubmitButton } from "@/components/SubmitButton";
import { FormPhotoField } from "@/features/photos/form/FormPhotoField";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { useFormSubmit } from "@/hooks/useFormSubmit";

import type { Post } from "../types";
import type { PostFormValues } from "./postSchema";
import { PostTextFields } from "./PostTextFields";
import { useCategoryOptions } from "../useCategoryOptions";

interface PostFormProps {
  form: UseFormReturn<PostFormValues>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The post being edited. Without it the form holds a draft. */
  postId?: string;
  actions?: ReactNode;
  onSave: (request: Schemas["UpdatePostRequest"]) => Promise<Post>;
  /** Leaves the screen. */
  onSaved: (post: Post) => void;
}

export function PostForm({
  form,
  submitLabel,
  postId,
  onSave,
  onSaved,
  ...screenProps
}: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const categoryOptions = useCategoryOptions();
  const { control } = form;
  const [selectedCategory, photos] = useWatch({ control, name: ["category", "photos"] });
  const { submitPhotos } = useFormPhotos(photos);
  const submission = useFormSubmit(form, async ({ category, title, body }) =>
    onSaved(await submitPhotos((photoIds) => onSave({ category, title, body, photoIds }))),
  );

  return (
    <Screen
      {...screenProps}
      backIcon="close"
      footer={<SubmitButton label={submitLabel} submission={submission} disabled={!isOnline} />}
    >
      <FormChips
        control={control}
        name="category"
        label={t("community.compose.category")}
        options={categoryOptions}
      />
      <FormProvider {...form}>
        <PostTextFields
          bodyLabel={t("community.compose.body")}
          bodyPlaceholder={t(`community.prompts.${selectedCategory}`)}
        />
      </FormProvider>
      <FormPhotoField
        control={control}
        name="photos"
        label={t("community.compose.photos")}
        maxCount={LIMITS.MAX_POST_PHOTOS}
        formKey={`post.${postId ?? "new"}`}
        isKeptInDraft={postId === undefined}
      />
    </Screen>
  );
}
