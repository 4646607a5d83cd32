import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormCheckbox } from "@/components/FormCheckbox";
import { FormInput } from "@/components/FormInput";
import { spacing } from "@/theme/tokens";

import type { profileFormSchema } from "./schemas";

/** The nickname and the consent that every new account needs. Requires a FormProvider. */
export function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = useFormContext<z.input<typeof profileFormSchema>>();

  return (
    <>
      <FormInput
        control={control}
        name="nickname"
        label={t("auth.nickname")}
        hint={t("auth.nicknameHint", {
          min: LIMITS.MIN_NICKNAME_LENGTH,
          max: LIMITS.MAX_NICKNAME_LENGTH,
        })}
        characterLimit={LIMITS.MAX_NICKNAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Card style={styles.consent}>
        <FormCheckbox
          control={control}
          name="acceptsTerms"
          label={t("auth.acceptTerms")}
          hint={t("auth.locationSummary")}
        />
        <View style={styles.links}>
          <Button
            variant="text"
            size="small"
            label={t("auth.readTerms")}
            onPress={() => navigation.navigate("Terms")}
          />
          <Button
            variant="text"
            size="small"
            label={t("profile.privacy.title")}
            onPress={() => navigation.navigate("PrivacyNotice")}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  consent: { gap: 0, marginVertical: spacing.xs, paddingBottom: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
});
