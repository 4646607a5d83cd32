import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { FormInput } from "@/components/FormInput";

import type { PostFormValues } from "./postSchema";

interface PostTextFieldsProps {
  bodyLabel: string;
  bodyPlaceholder: string;
  /** A lower body box, for a sheet. */
  compact?: boolean;
}

/** Edits the `title` and `body` fields of the enclosing FormProvider. */
export function PostTextFields({
  bodyLabel,
  bodyPlaceholder,
  compact,
}: PostTextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Pick<PostFormValues, "title" | "body">>();
  return (
    <>
      <FormInput
        control={control}
        name="title"
        label={t("community.compose.title")}
        characterLimit={LIMITS.MAX_POST_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("body")}
      />
      <FormInput
        control={control}
        name="body"
        label={bodyLabel}
        placeholder={bodyPlaceholder}
        characterLimit={LIMITS.MAX_POST_BODY_LENGTH}
        multiline
        compact={compact}
      />
    </>
  );
}
