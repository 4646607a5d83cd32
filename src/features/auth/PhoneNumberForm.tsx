import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormInput } from "@/components/FormInput";
import { SubmitButton } from "@/components/SubmitButton";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { useSendPhoneCodeMutation } from "./queries";
import { phoneNumberFormSchema } from "./schemas";

export function PhoneNumberForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: createFormResolver(phoneNumberFormSchema),
    defaultValues: { phoneNumber: "" },
  });
  const sendCode = useSendPhoneCodeMutation();
  const submission = useFormSubmit(form, async ({ phoneNumber }) => {
    await sendCode.mutateAsync(phoneNumber);
    navigation.navigate("PhoneSignIn", { phoneNumber });
  });

  return (
    <>
      <FormInput
        control={form.control}
        name="phoneNumber"
        label={t("auth.phoneNumber")}
        hint={t("auth.phoneNumberHint")}
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("auth.sendCode")} submission={submission} />
    </>
  );
}
