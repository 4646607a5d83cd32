import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string; disabled?: boolean };
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="overline" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          disabled={action.disabled}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the 44-point target use the gaps above and below the heading.
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
