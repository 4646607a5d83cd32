import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormInput } from "@/components/FormInput";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";
import { SubmitButton } from "@/components/SubmitButton";

import { passwordFormSchema } from "../schemas";

interface PasswordConfirmationProps {
  onSubmit: (values: { password: string }) => Promise<void>;
}

export function PasswordConfirmation({ onSubmit }: PasswordConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(passwordFormSchema),
    defaultValues: { password: "" },
  });
  const submission = useFormSubmit(form, onSubmit);

  return (
    <>
      <FormInput
        control={form.control}
        name="password"
        label={t("auth.password")}
        hint={t("profile.password.forgotten")}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton variant="danger" label={t("profile.deletion.submit")} submission={submission} />
    </>
  );
}
