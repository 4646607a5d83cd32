import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { ApiError } from "@/api/errors";
import { NotFoundView } from "@/components/NotFoundView";
import { Notice } from "@/components/Notice";
import { OverflowMenu } from "@/components/OverflowMenu";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";

import { useMyCrewsQuery } from "../queries";
import type { Schedule } from "../types";
import { useCrewEvents } from "../useCrewEvents";
import { AttendancePicker } from "./AttendancePicker";
import { AttendeeList } from "./AttendeeList";
import { useCancelScheduleMutation, useScheduleQuery } from "./queries";
import { ScheduleSummary } from "./ScheduleSummary";

export function ScheduleScreen({ scheduleId }: { scheduleId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useScheduleQuery(scheduleId);
  const crews = useMyCrewsQuery().data ?? [];
  const hasNoAccess = query.error instanceof ApiError && [403, 404].includes(query.error.status);
  // A crew's next schedule is known before its attendees are, also offline.
  const knownSchedule = crews.find(
    ({ nextSchedule }) => nextSchedule?.id === scheduleId,
  )?.nextSchedule;
  const schedule = query.data ?? knownSchedule;
  const crew = crews.find(({ id }) => id === schedule?.crewId);
  useCrewEvents(schedule ? [schedule.crewId] : []);

  if (hasNoAccess || !schedule) {
    return (
      <Screen title={t("crews.schedule.title")}>
        {hasNoAccess ? (
          <NotFoundView
            title={t("crews.schedule.notFoundTitle")}
            message={t("crews.schedule.notFoundMessage")}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const isOpen = !schedule.isCancelled && !schedule.isPast;
  return (
    <Screen
      title={t("crews.schedule.title")}
      subtitle={crew?.name}
      actions={isOpen && crew?.membership === "leader" && <LeaderMenu schedule={schedule} />}
      onRefresh={query.refetch}
    >
      {schedule.isCancelled && (
        <Notice
          tone="danger"
          icon="calendar-remove"
          message={t("crews.schedule.cancelledNotice")}
        />
      )}
      <ScheduleSummary schedule={schedule} />
      {isOpen && (
        <>
          <SectionHeading title={t("crews.schedule.question")} />
          <AttendancePicker schedule={schedule} />
        </>
      )}
      <SectionHeading title={t("crews.schedule.answers")} />
      {query.data ? (
        <AttendeeList attendees={query.data.attendees} />
      ) : (
        <QueryFallback query={query} />
      )}
      {schedule.isPast && !schedule.isCancelled && (
        <Notice plain message={t("crews.schedule.pastNotice")} />
      )}
    </Screen>
  );
}

function LeaderMenu({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runConfirmedAction = useConfirmedAction();
  const cancelSchedule = useCancelScheduleMutation(schedule.id);

  return (
    <OverflowMenu
      items={[
        {
          label: t("crews.schedule.edit"),
          icon: "pencil-outline",
          disabled: !isOnline,
          onPress: () => navigation.navigate("ScheduleForm", { crewId: schedule.crewId, schedule }),
        },
        {
          label: t("crews.schedule.cancel.action"),
          icon: "calendar-remove",
          destructive: true,
          disabled: !isOnline,
          onPress: () =>
            runConfirmedAction({
              title: t("crews.schedule.cancel.title"),
              message: t("crews.schedule.cancel.message"),
              confirmLabel: t("crews.schedule.cancel.action"),
              cancelLabel: t("crews.schedule.cancel.keep"),
              destructive: true,
              run: cancelSchedule.mutateAsync,
              successMessage: t("crews.schedule.cancel.done"),
            }),
        },
      ]}
    />
  );
}
