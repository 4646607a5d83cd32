import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import {
  ConfirmationContext,
  type ConfirmationOptions,
  type RequestConfirmation,
} from "@/hooks/useConfirmation";
import { colors, radii, spacing } from "@/theme/tokens";

import { Button } from "./Button";
import { Text } from "./Text";

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setRequest((previous) => {
        // A second request, as from a double tap, cancels the first.
        previous?.resolve(false);
        return { ...options, resolve };
      });
    });
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Portal>
          <Modal
            visible
            onDismiss={() => resolveRequest(false)}
            overlayAccessibilityLabel={t("common.dismiss")}
            contentContainerStyle={styles.container}
          >
            <View role="dialog" aria-modal aria-label={request.title} style={styles.dialog}>
              <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
                <Text variant="title" role="heading">
                  {request.title}
                </Text>
                {request.message ? <Text color="textSecondary">{request.message}</Text> : null}
              </ScrollView>
              <View style={styles.buttons}>
                <Button
                  variant="neutral"
                  label={request.cancelLabel ?? t("common.cancel")}
                  onPress={() => resolveRequest(false)}
                  style={styles.button}
                />
                <Button
                  variant={request.destructive ? "danger" : "filled"}
                  label={request.confirmLabel}
                  onPress={() => resolveRequest(true)}
                  style={styles.button}
                />
              </View>
            </View>
          </Modal>
        </Portal>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center", width: "88%", maxWidth: 400, maxHeight: "90%" },
  dialog: {
    flexShrink: 1,
    gap: 20,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  text: { gap: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
