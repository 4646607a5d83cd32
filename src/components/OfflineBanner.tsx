import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { spacing, tones } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="caption" color="warning" style={styles.message}>
        {t("common.offlineBanner")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    backgroundColor: tones.warning.surface,
  },
  message: { flex: 1 },
});
