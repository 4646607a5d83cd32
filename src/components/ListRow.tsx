import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";

import { spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as a setting's current value. */
  value?: string;
  /** Replaces the chevron of a pressable row. Pass null for neither. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** Has no horizontal padding: put it in a Card, a Sheet or a padded Screen. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  destructive = false,
  disabled,
  ...viewProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={destructive ? "danger" : "textSecondary"} />}
      {leading}
      <View style={styles.text}>
        <Text color={destructive ? "danger" : "text"}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant="label" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...viewProps}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={styles.row} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  value: { maxWidth: "55%" },
});
