import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { SubmitButton } from "@/components/SubmitButton";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { CodeInput } from "./CodeInput";
import { usePasswordResetMutation, useSendResetCodeMutation } from "./queries";
import { ResendCodeButton } from "./ResendCodeButton";
import { passwordResetFormSchema } from "./schemas";
import { StepHeading } from "./StepHeading";
import { NewPasswordInput } from "./NewPasswordInput";

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(passwordResetFormSchema),
    defaultValues: { code: "", newPassword: "" },
  });
  const sendCode = useSendResetCodeMutation();
  const resetPassword = usePasswordResetMutation();
  const submission = useFormSubmit(form, async (values) => {
    await resetPassword.mutateAsync({ email, ...values });
    showToast(t("auth.passwordChanged"));
  });
  useDiscardPrompt(form.formState.isDirty);

  return (
    <>
      <StepHeading
        icon="email-outline"
        title={t("auth.resetCodeTitle")}
        message={t("auth.resetCodeMessage", { email })}
      />
      <FormProvider {...form}>
        <CodeInput onComplete={() => form.setFocus("newPassword")} />
      </FormProvider>
      <NewPasswordInput
        control={form.control}
        name="newPassword"
        label={t("auth.newPassword")}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("auth.changePassword")} submission={submission} />
      <ResendCodeButton
        recipient={email}
        sendCode={sendCode}
        onSent={() => form.resetField("code")}
      />
    </>
  );
}
