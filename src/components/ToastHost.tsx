import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { colors, radii, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text, type ColorName } from "./Text";

// Clears the top bar, so that its buttons stay reachable.
const TOP_OFFSET = 64;

function renderToast(
  { text1, isVisible }: ToastConfigParams<unknown>,
  icon: IconName,
  color: ColorName,
): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text variant="label" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: (params) => renderToast(params, "check-circle-outline", "success"),
  info: (params) => renderToast(params, "information-outline", "onAccentSurface"),
  error: (params) => renderToast(params, "alert-circle-outline", "danger"),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    maxWidth: "90%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.cardRaised,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
});
