import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";
import { SubmitButton } from "@/components/SubmitButton";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { NEXT_INPUT_PROPS } from "./inputProps";
import { ProfileFields } from "./ProfileFields";
import { useSignUpMutation } from "./queries";
import { signUpFormSchema } from "./schemas";
import { StepHeading } from "./StepHeading";
import { EmailInput } from "./EmailInput";
import { NewPasswordInput } from "./NewPasswordInput";

export function SignUpScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(signUpFormSchema),
    defaultValues: { email: initialEmail, password: "", nickname: "", acceptsTerms: false },
  });
  const signUp = useSignUpMutation();
  const submission = useFormSubmit(form, (values) => signUp.mutateAsync(values));
  useDiscardPrompt(form.formState.isDirty);

  return (
    <Screen title={t("auth.createAccount")}>
      <StepHeading
        icon="motorbike"
        title={t("auth.signUpTitle")}
        message={t("auth.signUpMessage")}
      />
      <EmailInput
        control={form.control}
        name="email"
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordInput
        control={form.control}
        name="password"
        label={t("auth.password")}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus("nickname")}
      />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <SubmitButton label={t("auth.createAccount")} submission={submission} />
    </Screen>
  );
}
