import { useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { CodeInput } from "@/features/auth/CodeInput";
import { ResendCodeButton } from "@/features/auth/ResendCodeButton";
import { codeFormSchema } from "@/features/auth/schemas";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";
import { SubmitButton } from "@/components/SubmitButton";

import { useSendDeletionCodeMutation } from "./useDeleteAccount";

interface CodeConfirmationProps {
  phoneNumber: string;
  onSubmit: (values: { code: string }) => Promise<void>;
}

export function CodeConfirmation({ phoneNumber, onSubmit }: CodeConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendDeletionCodeMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({
    resolver: createFormResolver(codeFormSchema),
    defaultValues: { code: "" },
  });
  const submission = useFormSubmit(form, onSubmit);

  if (!isCodeSent) {
    return (
      <>
        <Text color="textSecondary">{t("profile.deletion.codeMessage", { phoneNumber })}</Text>
        {sendCode.isError && <Notice tone="danger" message={getErrorMessage(sendCode.error)} />}
        <Button
          label={t("auth.sendCode")}
          loading={sendCode.isPending}
          onPress={() => sendCode.mutate(phoneNumber, { onSuccess: () => setIsCodeSent(true) })}
        />
      </>
    );
  }
  return (
    <FormProvider {...form}>
      <Text color="textSecondary">{t("auth.phoneCodeMessage", { phoneNumber })}</Text>
      <CodeInput onComplete={Keyboard.dismiss} />
      <SubmitButton variant="danger" label={t("profile.deletion.submit")} submission={submission} />
      <ResendCodeButton recipient={phoneNumber} sendCode={sendCode} onSent={form.reset} />
    </FormProvider>
  );
}
