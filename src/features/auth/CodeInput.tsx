import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { LIMITS } from "@/api/generated/limits";
import { Field } from "@/components/Field";
import { TextBox } from "@/components/TextBox";
import { useFieldController } from "@/hooks/useFieldController";

import { codeSchema } from "./schemas";

const LIFETIME_MINUTES = LIMITS.VERIFICATION_CODE_LIFETIME_SECONDS / 60;

/** Edits the `code` field of the enclosing FormProvider. One input, so that autofill works. */
export function CodeInput({ onComplete }: { onComplete: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ code: string }>();
  const { field, error } = useFieldController({ control, name: "code" });
  const hint = t("auth.codeHint", { minutes: LIFETIME_MINUTES });

  function handleChangeText(text: string): void {
    field.onChange(text);
    if (codeSchema.safeParse(text).success) onComplete();
  }

  return (
    <Field label={t("auth.code")} hint={hint} error={error}>
      <TextBox
        ref={(input: TextInput | null) => field.ref(input)}
        aria-label={t("auth.code")}
        accessibilityHint={error ?? hint}
        value={field.value}
        onChangeText={handleChangeText}
        invalid={Boolean(error)}
        placeholder={"–".repeat(LIMITS.VERIFICATION_CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 28, fontVariant: ["tabular-nums"], letterSpacing: 10, textAlign: "center" },
});
