import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import type { Schedule } from "../types";
import { DateTile } from "./DateTile";

export function ScheduleSummary({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <DateTile schedule={schedule} />
        <View style={styles.text}>
          <Text variant="title" role="heading">
            {schedule.title}
          </Text>
          <Text color="textSecondary" tabular>
            {format.date(schedule.startsAt)} · {format.time(schedule.startsAt)}
          </Text>
        </View>
      </View>
      <Divider />
      <DetailRow
        icon="map-marker-outline"
        label={t("crews.schedule.meetPoint")}
        text={schedule.meetPoint}
      />
      {schedule.note !== "" && (
        <DetailRow icon="routes" label={t("crews.schedule.note")} text={schedule.note} />
      )}
    </Card>
  );
}

interface DetailRowProps {
  icon: IconName;
  label: string;
  text: string;
}

function DetailRow({ icon, label, text }: DetailRowProps): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} color="accent" />
      <View style={styles.text}>
        <Text variant="caption">{label}</Text>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  detail: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
