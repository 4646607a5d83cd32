import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FormInput } from "@/components/FormInput";
import { SubmitButton } from "@/components/SubmitButton";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { spacing } from "@/theme/tokens";
import { createFormResolver } from "@/utils/createFormResolver";

import { NEXT_INPUT_PROPS } from "./inputProps";
import { useSignInMutation } from "./queries";
import { signInFormSchema } from "./schemas";
import { EmailInput } from "./EmailInput";

export function EmailSignInForm({ canResetPassword }: { canResetPassword: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: createFormResolver(signInFormSchema),
    defaultValues: { email: "", password: "" },
  });
  const signIn = useSignInMutation();
  const submission = useFormSubmit(form, (values) => signIn.mutateAsync(values));

  return (
    <>
      <EmailInput
        control={form.control}
        name="email"
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormInput
        control={form.control}
        name="password"
        label={t("auth.password")}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("auth.signIn")} submission={submission} />
      <View style={styles.links}>
        <Button
          variant="text"
          size="small"
          label={t("auth.createAccount")}
          onPress={() => navigation.navigate("SignUp", { email: form.getValues("email") })}
        />
        {canResetPassword && (
          <Button
            variant="text"
            size="small"
            label={t("auth.forgotPassword")}
            onPress={() => navigation.navigate("PasswordReset", { email: form.getValues("email") })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
