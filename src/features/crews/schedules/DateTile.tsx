import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { colors, radii, spacing } from "@/theme/tokens";

import type { Schedule } from "../types";

export function DateTile({ schedule }: { schedule: Schedule }): ReactElement {
  const format = useFormat();
  const isClosed = schedule.isCancelled || schedule.isPast;
  const color = isClosed ? "text" : "onAccentSurface";
  return (
    <View style={[styles.tile, isClosed && styles.closed]}>
      <Text variant="overline" color={color}>
        {format.dateAs(schedule.startsAt, "weekday")}
      </Text>
      <Text variant="title" color={color} tabular>
        {new Date(schedule.startsAt).getDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 48,
    minHeight: 50,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  closed: { backgroundColor: colors.cardRaised },
});
