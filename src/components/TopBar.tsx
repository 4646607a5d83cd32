import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface TopBarProps {
  title: string;
  /** A line above the title, such as a greeting. */
  overline?: string;
  subtitle?: string;
  /** The style of a tab's root screen: a large title and no back button. */
  large?: boolean;
  actions?: ReactNode;
  backIcon?: "chevron-left" | "close";
  onBack?: () => void;
}

export function TopBar({
  title,
  overline,
  subtitle,
  large = false,
  actions,
  backIcon = "chevron-left",
  onBack,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeVariant = overline ? "title" : "display";
  return (
    <View style={[styles.bar, large ? styles.large : styles.compact]}>
      {!large && (
        <IconButton
          icon={backIcon}
          color="text"
          label={t(backIcon === "close" ? "common.close" : "common.back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        {overline ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text
            role="heading"
            variant={large ? largeVariant : "heading"}
            numberOfLines={1}
            maxFontSizeMultiplier={large ? 1.1 : 1.3}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 56,
    paddingVertical: spacing.xs,
    paddingRight: 6,
  },
  large: { paddingLeft: spacing.lg },
  compact: { paddingLeft: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  titles: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center" },
});
