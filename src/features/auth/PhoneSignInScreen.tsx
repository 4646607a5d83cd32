import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { Screen } from "@/components/Screen";
import { SubmitButton } from "@/components/SubmitButton";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { CodeInput } from "./CodeInput";
import { ProfileFields } from "./ProfileFields";
import { usePhoneSignInMutation, useSendPhoneCodeMutation } from "./queries";
import { ResendCodeButton } from "./ResendCodeButton";
import { codeFormSchema, profileFormSchema } from "./schemas";
import { StepHeading } from "./StepHeading";

/** Takes the code that was sent to `phoneNumber`, then a profile if the number is new. */
export function PhoneSignInScreen({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { t } = useTranslation();
  const [verifiedCode, setVerifiedCode] = useState<string | null>(null);
  const signIn = usePhoneSignInMutation();
  const sendCode = useSendPhoneCodeMutation();
  const codeForm = useForm({
    resolver: createFormResolver(codeFormSchema),
    defaultValues: { code: "" },
  });
  const profileForm = useForm({
    resolver: createFormResolver(profileFormSchema),
    defaultValues: { nickname: "", acceptsTerms: false },
  });
  useDiscardPrompt(profileForm.formState.isDirty);

  const codeSubmission = useFormSubmit(codeForm, async ({ code }) => {
    try {
      await signIn.mutateAsync({ phoneNumber, code });
    } catch (error) {
      if (!hasErrorCode(error, "profile_required")) throw error;
      setVerifiedCode(code);
    }
  });
  const profileSubmission = useFormSubmit(profileForm, async (profile) => {
    if (verifiedCode === null) return;
    try {
      await signIn.mutateAsync({ phoneNumber, code: verifiedCode, profile });
    } catch (error) {
      if (!hasErrorCode(error, "expired_code")) throw error;
      // The code can expire while the rider reads the terms. The profile form keeps its values.
      codeForm.setError("code", { message: "expired_code" });
      setVerifiedCode(null);
    }
  });

  if (verifiedCode !== null) {
    return (
      <Screen title={t("auth.createAccount")}>
        <StepHeading
          icon="account-plus-outline"
          title={t("auth.profileTitle")}
          message={t("auth.profileMessage")}
        />
        <FormProvider {...profileForm}>
          <ProfileFields />
        </FormProvider>
        <SubmitButton label={t("auth.createAccount")} submission={profileSubmission} />
      </Screen>
    );
  }

  return (
    <Screen title={t("auth.phoneSignIn")}>
      <StepHeading
        icon="message-text-outline"
        title={t("auth.phoneCodeTitle")}
        message={t("auth.phoneCodeMessage", { phoneNumber })}
      />
      <FormProvider {...codeForm}>
        <CodeInput onComplete={codeSubmission.submit} />
      </FormProvider>
      <SubmitButton label={t("auth.continue")} submission={codeSubmission} />
      <ResendCodeButton recipient={phoneNumber} sendCode={sendCode} onSent={codeForm.reset} />
    </Screen>
  );
}
