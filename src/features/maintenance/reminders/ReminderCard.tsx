import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

import { formatServiceName } from "../formatMaintenance";
import { SERVICE_ICONS } from "../serviceKinds";
import { formatStatus } from "./formatReminder";
import type { ReminderStatus } from "./reminderStatus";

export const URGENCY_TONES = { later: undefined, soon: "warning", due: "danger" } as const;

interface ReminderCardProps {
  status: ReminderStatus;
  onPress?: () => void;
  /** Shown below the progress bar. */
  children?: ReactNode;
}

export function ReminderCard({ status, onPress, children }: ReminderCardProps): ReactElement {
  const { t } = useTranslation();
  const tone = URGENCY_TONES[status.urgency];
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon name={SERVICE_ICONS[status.reminder.serviceType]} size={20} color={tone} />
          <Text style={styles.name}>{formatServiceName(status.reminder, t)}</Text>
        </View>
        <Tag tone={tone} label={formatStatus(status, "tag", t)} />
      </View>
      <ProgressBar progress={status.progress} color={tone} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
  name: { flexShrink: 1 },
});
