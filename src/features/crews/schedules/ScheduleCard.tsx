import { useNavigation } from "@react-navigation/native";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import type { Schedule } from "../types";
import { DateTile } from "./DateTile";
import { formatCounts, STATUS_TONES } from "./formatSchedule";

const DAYS_PER_WEEK = 7;

interface ScheduleCardProps {
  schedule: Schedule;
  /** Two lines, without the meeting point. */
  compact?: boolean;
  crewName?: string;
}

export function ScheduleCard({
  schedule,
  compact = false,
  crewName,
}: ScheduleCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, title, startsAt, meetPoint, myStatus, isCancelled, isPast } = schedule;
  // The tile's weekday and day identify the date only within the coming week.
  const needsDate = isPast || differenceInCalendarDays(startsAt, new Date()) >= DAYS_PER_WEEK;
  const start = `${needsDate ? `${format.date(startsAt)} ` : ""}${format.time(startsAt)}`;

  return (
    <Card onPress={() => navigation.navigate("Schedule", { scheduleId: id })} style={styles.card}>
      <DateTile schedule={schedule} />
      <View style={styles.text}>
        {crewName && (
          <Text variant="caption" color="accent" numberOfLines={1}>
            {crewName}
          </Text>
        )}
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={isCancelled ? "textSecondary" : "text"}
            numberOfLines={compact ? 1 : 2}
            style={[styles.title, isCancelled && styles.cancelled]}
          >
            {title}
          </Text>
          {isCancelled && <Tag tone="danger" label={t("crews.schedule.cancelledTag")} />}
          {!isCancelled && !isPast && myStatus && (
            <Tag tone={STATUS_TONES[myStatus]} label={t(`crews.schedule.status.${myStatus}`)} />
          )}
        </View>
        <Text variant="caption" numberOfLines={compact ? 1 : undefined}>
          {isCancelled ? start : `${start} · ${formatCounts(schedule, t)}`}
        </Text>
        {!compact && (
          <Text variant="caption" numberOfLines={1}>
            {meetPoint}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  cancelled: { textDecorationLine: "line-through" },
});
