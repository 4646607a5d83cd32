import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { AuthorAvatar } from "@/features/moderation/AuthorAvatar";
import { spacing } from "@/theme/tokens";

import type { ScheduleDetail } from "../types";
import { ATTENDANCE_STATUSES } from "./AttendancePicker";
import { STATUS_TONES } from "./formatSchedule";

/** A longer group is listed as text, which costs one view however large the crew is. */
const MAX_AVATAR_COUNT = 30;

export function AttendeeList({ attendees }: Pick<ScheduleDetail, "attendees">): ReactElement {
  const { t } = useTranslation();
  const groups = ATTENDANCE_STATUSES.map((status) => ({
    status,
    riders: attendees.filter((item) => item.status === status).map(({ rider }) => rider),
  })).filter(({ riders }) => riders.length > 0);

  return (
    <Card style={styles.card}>
      {groups.length === 0 && <Text color="textSecondary">{t("crews.schedule.noAnswers")}</Text>}
      {groups.map(({ status, riders }) => (
        <View key={status} testID={`attendees-${status}`} style={styles.group}>
          <Tag
            tone={STATUS_TONES[status]}
            label={`${t(`crews.schedule.status.${status}`)} ${riders.length}`}
          />
          {riders.length > MAX_AVATAR_COUNT ? (
            <Text variant="label">{riders.map(({ nickname }) => nickname).join(", ")}</Text>
          ) : (
            <View style={styles.riders}>
              {riders.map((rider) => (
                <View key={rider.id} style={styles.rider}>
                  <AuthorAvatar author={rider} size={28} />
                  <Text variant="label" numberOfLines={1} style={styles.name}>
                    {rider.nickname}
                  </Text>
                </View>
              ))}
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  group: { gap: spacing.sm },
  riders: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.sm },
  rider: { flexDirection: "row", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
  name: { flexShrink: 1 },
});
