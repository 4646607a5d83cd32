import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/generated/limits";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon } from "@/components/Icon";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { colors, spacing } from "@/theme/tokens";

import { CrewEmblem } from "./CrewEmblem";
import { formatCrewSummary } from "./formatCrew";
import { formatStart } from "./schedules/formatSchedule";
import { isMemberOf, type Crew, type MyCrew } from "./types";

export function CrewCard({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  return (
    <CrewCardFrame
      crew={crew}
      badge={isMemberOf(crew) && <Tag tone="accent" label={t("crews.joinedTag")} />}
    >
      {crew.description !== "" && (
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {crew.description}
        </Text>
      )}
    </CrewCardFrame>
  );
}

export function MyCrewCard({ crew }: { crew: MyCrew }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { unreadCount, nextSchedule } = crew;
  const total =
    unreadCount < LIMITS.MAX_UNREAD_COUNT ? unreadCount : `${LIMITS.MAX_UNREAD_COUNT - 1}+`;

  return (
    <CrewCardFrame
      crew={crew}
      badge={
        unreadCount > 0 && (
          <View aria-label={t("crews.unread", { total })} style={styles.unread}>
            <Text variant="caption" color="onAccent" tabular style={styles.unreadText}>
              {total}
            </Text>
          </View>
        )
      }
    >
      <Divider />
      <View style={styles.schedule}>
        <Icon
          name="calendar-blank-outline"
          size={16}
          color={nextSchedule ? "accent" : "textSecondary"}
        />
        <View style={styles.text}>
          {nextSchedule && (
            <Text variant="caption" color="text" numberOfLines={1}>
              {nextSchedule.title}
            </Text>
          )}
          <Text variant="caption">
            {nextSchedule ? formatStart(nextSchedule.startsAt, format) : t("crews.noSchedule")}
          </Text>
        </View>
      </View>
    </CrewCardFrame>
  );
}

interface CrewCardFrameProps {
  crew: Crew;
  badge: ReactNode;
  children: ReactNode;
}

function CrewCardFrame({ crew, badge, children }: CrewCardFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("Crew", { crewId: crew.id })} style={styles.card}>
      <View style={styles.heading}>
        <CrewEmblem crewStyle={crew.style} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {crew.name}
          </Text>
          <Text variant="caption">{formatCrewSummary(crew, t)}</Text>
        </View>
        {badge && <View>{badge}</View>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  schedule: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  unread: {
    alignItems: "center",
    minWidth: 24,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 16,
    backgroundColor: colors.accent,
  },
  unreadText: { fontWeight: "600" },
});
