import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Logo } from "@/components/Logo";
import type { WidgetContent } from "@/services/widget";
import { colors, radii, sizes, spacing, typography } from "@/theme/tokens";

/** Draws the widget as a home screen shows it. Its size is fixed, and so is that of its texts. */
export function WidgetPicture({ content }: { content: WidgetContent }): ReactElement {
  const { caption, title, buttonLabel } = content;
  return (
    <View
      accessible
      role="img"
      aria-label={`${caption}, ${title}, ${buttonLabel}`}
      style={styles.widget}
    >
      <View style={styles.header}>
        <Logo size={20} />
        <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      </View>
      <Text allowFontScaling={false} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.button}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.buttonLabel}>
          {buttonLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: 164,
    height: 164,
    justifyContent: "space-between",
    padding: spacing.md,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  header: { flexDirection: "row", alignItems: "center", gap: 6 },
  caption: { flex: 1, fontSize: 12, color: colors.onAccentSurface },
  title: { ...typography.heading, color: colors.text },
  button: {
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  buttonLabel: { fontSize: 15, fontWeight: "600", color: colors.onAccent },
});
