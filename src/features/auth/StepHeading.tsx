import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.icon}>
        <Icon name={icon} size={24} color="onAccentSurface" />
      </View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.sm },
  icon: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.control,
    height: sizes.control,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
});
