import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/client";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import { formatStart } from "../schedules/formatSchedule";

const APPEARANCES = {
  created: { color: "accent", icon: "calendar-plus" },
  updated: { color: "warning", icon: "calendar-edit" },
  cancelled: { color: "danger", icon: "calendar-remove" },
} as const;

export function NoticeCard({ notice }: { notice: Schemas["ScheduleNotice"] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { color, icon } = APPEARANCES[notice.kind];

  return (
    <Card
      tone={notice.kind === "cancelled" ? "danger" : "neutral"}
      onPress={() => navigation.navigate("Schedule", { scheduleId: notice.scheduleId })}
      style={styles.card}
    >
      <Icon name={icon} color={color} size={22} />
      <View style={styles.text}>
        <Text variant="caption" color={color}>
          {t(`crews.board.notice.${notice.kind}`)}
        </Text>
        <Text variant="bodyStrong">{notice.title}</Text>
        <Text variant="caption">{formatStart(notice.startsAt, format)}</Text>
        <Text variant="caption">{notice.meetPoint}</Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    backgroundColor: "transparent",
  },
  text: { flex: 1 },
});
