import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/generated/limits";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { sizes } from "@/theme/tokens";

import { useCountdown } from "./useCountdown";

interface ResendCodeButtonProps {
  recipient: string;
  sendCode: UseMutationResult<unknown, Error, string>;
  onSent: () => void;
}

/** Mount it when a code has just been sent: it waits out the server's resend interval. */
export function ResendCodeButton({
  recipient,
  sendCode,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { remainingSeconds, restart } = useCountdown(LIMITS.VERIFICATION_CODE_RESEND_SECONDS);

  function resendCode(): void {
    sendCode.mutate(recipient, {
      onSuccess: () => {
        restart();
        onSent();
        showToast(t("auth.codeResent"));
      },
      onError: (error) => showToast(getErrorMessage(error), "error"),
    });
  }

  return (
    <View style={styles.row}>
      {remainingSeconds > 0 ? (
        <Text variant="label" color="textSecondary" align="center" tabular>
          {t("auth.resendCodeIn", { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          size="small"
          label={t("auth.resendCode")}
          loading={sendCode.isPending}
          onPress={resendCode}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", minHeight: sizes.touchTarget },
});
