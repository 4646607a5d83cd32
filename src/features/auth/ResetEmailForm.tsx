import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormInput } from "@/components/FormInput";
import { SubmitButton } from "@/components/SubmitButton";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { EMAIL_INPUT_PROPS } from "./inputProps";
import { useSendResetCodeMutation } from "./queries";
import { emailFormSchema } from "./schemas";
import { StepHeading } from "./StepHeading";

interface ResetEmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetEmailForm({ initialEmail, onCodeSent }: ResetEmailFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const sendCode = useSendResetCodeMutation();
  const submission = useFormSubmit(form, async ({ email }) => {
    await sendCode.mutateAsync(email);
    onCodeSent(email);
  });

  return (
    <>
      <StepHeading
        icon="lock-reset"
        title={t("auth.resetEmailTitle")}
        message={t("auth.resetEmailMessage")}
      />
      <FormInput
        control={form.control}
        name="email"
        label={t("auth.email")}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("auth.sendCode")} submission={submission} />
    </>
  );
}
