import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { CurrentUser } from "@/api/currentUser";
import { LIMITS } from "@/api/generated/limits";
import { FormInput } from "@/components/FormInput";
import { FormSelect } from "@/components/FormSelect";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { SubmitButton } from "@/components/SubmitButton";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { useRegionOptions } from "@/hooks/useRegionOptions";
import { createFormResolver } from "@/utils/createFormResolver";
import { useIsOnline } from "@/api/connectivity";

import { useUpdateProfileMutation } from "../mutations";
import { editProfileFormSchema } from "../schemas";
import { AvatarField } from "./AvatarField";

export function EditProfileScreen({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const regionOptions = useRegionOptions();
  const form = useForm({
    resolver: createFormResolver(editProfileFormSchema),
    defaultValues: { avatar: user.avatar, nickname: user.nickname, region: user.region },
  });
  const { field: avatar } = useController({ control: form.control, name: "avatar" });
  const { submitPhotos } = useFormPhotos(avatar.value ? [avatar.value] : []);
  const updateProfile = useUpdateProfileMutation();
  const { allowLeave } = useDiscardPrompt(form.formState.isDirty);

  const submission = useFormSubmit(form, async ({ nickname, region }) => {
    await submitPhotos(([avatarPhotoId = null]) =>
      updateProfile.mutateAsync({ nickname, region, avatarPhotoId }),
    );
    showToast(t("profile.edit.saved"));
    allowLeave();
    goBackIfFocused();
  });

  return (
    <Screen
      title={t("profile.edit.title")}
      footer={
        <SubmitButton label={t("common.save")} submission={submission} disabled={!isOnline} />
      }
    >
      <AvatarField nickname={user.nickname} value={avatar.value} onChange={avatar.onChange} />
      <FormInput
        control={form.control}
        name="nickname"
        label={t("auth.nickname")}
        hint={t("profile.edit.nicknameHint")}
        characterLimit={LIMITS.MAX_NICKNAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormSelect
        control={form.control}
        name="region"
        label={t("common.region")}
        hint={t("profile.edit.regionHint")}
        options={[{ value: null, label: t("profile.edit.noRegion") }, ...regionOptions]}
      />
    </Screen>
  );
}
