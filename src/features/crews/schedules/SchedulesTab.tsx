import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { EmptyView } from "@/components/EmptyView";
import { PagedList } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";

import type { Crew } from "../types";
import { useSchedulesQuery, type SchedulePeriod } from "./queries";
import { ScheduleCard } from "./ScheduleCard";

const PERIODS = ["upcoming", "past"] as const;

export function SchedulesTab({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<SchedulePeriod>("upcoming");
  const query = useSchedulesQuery(crew.id, period);
  const role = crew.membership === "leader" ? "leader" : "member";

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={(schedule) => <ScheduleCard schedule={schedule} />}
      header={
        <ChipRow wrap>
          {PERIODS.map((value) => (
            <Chip
              key={value}
              label={t(`crews.schedule.${value}`)}
              selected={value === period}
              onPress={() => setPeriod(value)}
            />
          ))}
        </ChipRow>
      }
      skeleton={<SkeletonList thumbnailSize={48} />}
      errorTitle={t("crews.schedule.loadFailed")}
      empty={
        <EmptyView
          icon="calendar-blank-outline"
          title={t(`crews.schedule.empty.${period}`)}
          message={t(`crews.schedule.empty.${period === "past" ? period : role}Message`)}
        />
      }
    />
  );
}
