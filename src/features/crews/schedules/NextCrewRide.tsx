import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeading } from "@/components/SectionHeading";

import { crewKeys } from "../crewKeys";
import { useMyCrewsQuery } from "../queries";
import { ScheduleCard } from "./ScheduleCard";

/** Home's section: the earliest schedule of all the rider's crews, if there is one. */
export function NextCrewRide(): ReactElement | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const crews = useMyCrewsQuery().data ?? [];
  const [next] = crews
    .flatMap(({ name, nextSchedule }) => (nextSchedule ? [{ name, schedule: nextSchedule }] : []))
    .sort(
      (first, second) => Date.parse(first.schedule.startsAt) - Date.parse(second.schedule.startsAt),
    );

  // Home stays mounted and holds no socket, so it would otherwise miss a cancellation.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: crewKeys.mine, stale: true };
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );

  if (!next) return null;
  return (
    <>
      <SectionHeading title={t("crews.schedule.next")} />
      <ScheduleCard schedule={next.schedule} crewName={next.name} />
    </>
  );
}
