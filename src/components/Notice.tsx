import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "@/theme/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_COLORS } from "./toneColors";

const APPEARANCES = {
  info: { tone: "accent", icon: "information-outline" },
  success: { tone: "success", icon: "check-circle-outline" },
  warning: { tone: "warning", icon: "alert-outline" },
  danger: { tone: "danger", icon: "alert-circle-outline" },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  /** Screen readers announce a `danger` notice when it appears. */
  tone?: keyof typeof APPEARANCES;
  icon?: IconName;
  action?: Pick<ButtonProps, "label" | "onPress" | "loading" | "disabled">;
  /** Only the icon and secondary text, for a footnote. */
  plain?: boolean;
}

export function Notice({
  message,
  title,
  tone = "info",
  icon,
  action,
  plain = false,
}: NoticeProps): ReactElement {
  const appearance = APPEARANCES[tone];
  const color = TONE_COLORS[appearance.tone];
  useAnnouncement(tone === "danger" ? message : null);
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[
        styles.row,
        !plain && [styles.box, { backgroundColor: tones[appearance.tone].surface }],
      ]}
    >
      <Icon
        name={icon ?? appearance.icon}
        color={plain && tone === "info" ? "textSecondary" : color}
      />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant={plain ? "caption" : "label"}>{message}</Text>
        {action && (
          <Button {...action} variant="text" size="small" color={color} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  box: { padding: spacing.md, borderRadius: radii.card },
  text: { flex: 1, justifyContent: "center", gap: 2 },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -10 },
});
