import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { FormInput } from "@/components/FormInput";
import { Screen } from "@/components/Screen";
import { SubmitButton } from "@/components/SubmitButton";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { EMAIL_INPUT_PROPS, NEXT_INPUT_PROPS } from "./inputProps";
import { ProfileFields } from "./ProfileFields";
import { useSignUpMutation } from "./queries";
import { signUpFormSchema } from "./schemas";
import { StepHeading } from "./StepHeading";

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
      <FormInput
        control={form.control}
        name="email"
        label={t("auth.email")}
        {...EMAIL_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormInput
        control={form.control}
        name="password"
        label={t("auth.password")}
        hint={t("auth.passwordHint", { min: LIMITS.MIN_PASSWORD_LENGTH })}
        secureTextEntry
        autoComplete="new-password"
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
