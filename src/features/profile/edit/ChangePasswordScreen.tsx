import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormInput } from "@/components/FormInput";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { SubmitButton } from "@/components/SubmitButton";
import { NEXT_INPUT_PROPS } from "@/features/auth/inputProps";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { createFormResolver } from "@/utils/createFormResolver";
import { NewPasswordInput } from "@/features/auth/NewPasswordInput";
import { useIsOnline } from "@/api/connectivity";

import { useChangePasswordMutation } from "../mutations";
import { changePasswordFormSchema } from "../schemas";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: createFormResolver(changePasswordFormSchema),
    defaultValues: { password: "", newPassword: "" },
  });
  const changePassword = useChangePasswordMutation();
  const { allowLeave } = useDiscardPrompt(form.formState.isDirty);

  const submission = useFormSubmit(form, async (values) => {
    await changePassword.mutateAsync(values);
    showToast(t("auth.passwordChanged"));
    allowLeave();
    goBackIfFocused();
  });

  return (
    <Screen
      title={t("auth.changePassword")}
      footer={
        <SubmitButton label={t("common.save")} submission={submission} disabled={!isOnline} />
      }
    >
      <FormInput
        control={form.control}
        name="password"
        label={t("profile.password.current")}
        hint={t("profile.password.forgotten")}
        secureTextEntry
        autoComplete="current-password"
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <NewPasswordInput
        control={form.control}
        name="newPassword"
        label={t("auth.newPassword")}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Notice icon="shield-check-outline" message={t("profile.password.otherDevices")} />
    </Screen>
  );
}
