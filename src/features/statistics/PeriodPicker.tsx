import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { sizes, spacing } from "@/theme/tokens";

import { isInPeriod, shiftPeriod, type Period } from "./periods";
import { usePeriodTitle } from "./usePeriodTitle";

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const title = usePeriodTitle(period);
  useAnnouncement(title);
  const { kind } = period;

  return (
    <View style={styles.row}>
      {kind !== "all" && (
        <IconButton
          icon="chevron-left"
          label={t(`statistics.previous.${kind}`)}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
      )}
      <Text variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {kind !== "all" && (
        <IconButton
          icon="chevron-right"
          label={t(`statistics.next.${kind}`)}
          disabled={isInPeriod(new Date(), period)}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  title: { flex: 1 },
});
