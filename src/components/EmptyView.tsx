import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/theme/tokens";

import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The rider's next step. */
  action?: ButtonProps;
  tone?: "accent" | "warning" | "danger";
  /** Further buttons, placed after `action`. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  message,
  action,
  tone = "accent",
  children,
}: EmptyViewProps): ReactElement {
  return (
    <Card tone={tone === "accent" ? "neutral" : tone} padded={false} style={styles.card}>
      <View style={[styles.iconFrame, { borderColor: colors[tone] }]}>
        <Icon name={icon} size={22} color={tone} />
      </View>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {message ? (
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {action || children ? (
        <View style={styles.actions}>
          {action && <Button size="small" {...action} style={styles.action} />}
          {children}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 18 },
  iconFrame: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: 6 },
  action: { maxWidth: "100%", paddingHorizontal: spacing.lg },
});
