import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { useSession } from "@/api/ApiContext";
import { Button } from "@/components/Button";
import { Logo } from "@/components/Logo";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

import { EmailSignInForm } from "./EmailSignInForm";
import { PhoneNumberForm } from "./PhoneNumberForm";
import { useAuthMethods } from "./queries";
import { SignInArtwork } from "./SignInArtwork";

/** The artwork takes the window's height that is left after this, within its style's bounds. */
const FORM_HEIGHT = 560;

export function SignInScreen({ notice }: { notice?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const isSessionExpired = useStore(useSession().store, (state) => state.isExpired);
  const methods = useAuthMethods();
  const [method, setMethod] = useState<"email" | "phone">("email");
  const isPhoneSelected = methods.phone && method === "phone";

  return (
    <Screen padded={false}>
      <View style={[styles.artwork, { height: windowHeight - FORM_HEIGHT }]}>
        <SignInArtwork />
        <View>
          <Logo />
        </View>
      </View>
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="display" role="heading">
            {t("auth.appName")}
          </Text>
          <Text color="textSecondary">{t("auth.tagline")}</Text>
        </View>
        {isSessionExpired && <Notice tone="warning" message={t("auth.sessionExpired")} />}
        {notice}
        {methods.phone && (
          <SegmentedControl
            accessibilityLabel={t("auth.method")}
            options={[
              { value: "email", label: t("auth.email") },
              { value: "phone", label: t("auth.phone") },
            ]}
            value={method}
            onChange={setMethod}
          />
        )}
        {/* Both forms stay mounted, so that switching keeps what was typed. */}
        <View style={[styles.form, isPhoneSelected && styles.hidden]}>
          <EmailSignInForm canResetPassword={methods.passwordReset} />
        </View>
        <View style={[styles.form, !isPhoneSelected && styles.hidden]}>
          <PhoneNumberForm />
        </View>
        <Button
          variant="text"
          size="small"
          color="textSecondary"
          label={t("auth.continueAsGuest")}
          onPress={() => navigation.goBack()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: {
    justifyContent: "flex-end",
    minHeight: 96,
    maxHeight: 330,
    paddingHorizontal: spacing.xl,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  titles: { gap: 2 },
  form: { gap: spacing.md },
  hidden: { display: "none" },
});
