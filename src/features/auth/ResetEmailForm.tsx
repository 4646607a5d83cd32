import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "@/components/SubmitButton";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { useSendResetCodeMutation } from "./queries";
import { emailFormSchema } from "./schemas";
import { StepHeading } from "./StepHeading";
import { EmailInput } from "./EmailInput";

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
      <EmailInput
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("auth.sendCode")} submission={submission} />
    </>
  );
}
