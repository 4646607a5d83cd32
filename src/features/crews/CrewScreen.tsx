import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { isNotFoundError } from "@/api/errors";
import { Button } from "@/components/Button";
import { NotFoundView } from "@/components/NotFoundView";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";

import { BoardTab } from "./board/BoardTab";
import { Composer } from "./board/Composer";
import { crewKeys } from "./crewKeys";
import { CrewMenu } from "./CrewMenu";
import { CrewPreviewScreen } from "./CrewPreviewScreen";
import { formatCrewSummary } from "./formatCrew";
import { MembersTab } from "./members/MembersTab";
import { useCrewQuery } from "./queries";
import { SchedulesTab } from "./schedules/SchedulesTab";
import { isMemberOf, type Crew } from "./types";
import { useCrewEvents } from "./useCrewEvents";

const TABS = ["board", "schedules", "members"] as const;

export function CrewScreen({ crewId }: { crewId: string }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useCrewQuery(crewId);
  const crew = query.data;
  const isDeleted = isNotFoundError(query.error);
  const hasNoAccess = isDeleted || (crew !== undefined && !isMemberOf(crew));

  useEffect(() => {
    if (hasNoAccess) queryClient.removeQueries({ queryKey: crewKeys.board(crewId) });
  }, [hasNoAccess, queryClient, crewId]);

  if (isDeleted || !crew) {
    return (
      <Screen title={t("crews.title")}>
        {isDeleted ? (
          <NotFoundView title={t("crews.notFound.title")} message={t("crews.notFound.message")} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }
  if (hasNoAccess) return <CrewPreviewScreen crew={crew} onRefresh={query.refetch} />;
  return <JoinedCrewScreen crew={crew} />;
}

function JoinedCrewScreen({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<(typeof TABS)[number]>("board");
  useCrewEvents([crew.id]);

  function renderFooter(): ReactNode {
    if (tab === "board") return <Composer crewId={crew.id} />;
    if (tab !== "schedules" || crew.membership !== "leader") return null;
    return (
      <Button
        variant="filled"
        icon="plus"
        label={t("crews.schedule.create")}
        disabled={!isOnline}
        onPress={() => navigation.navigate("ScheduleForm", { crewId: crew.id })}
      />
    );
  }

  return (
    <Screen
      title={crew.name}
      subtitle={formatCrewSummary(crew, t)}
      scrollable={false}
      actions={<CrewMenu crew={crew} onShowMembers={() => setTab("members")} />}
      header={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`crews.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={renderFooter()}
    >
      {tab === "board" && <BoardTab crewId={crew.id} />}
      {tab === "schedules" && <SchedulesTab crew={crew} />}
      {tab === "members" && <MembersTab crew={crew} />}
    </Screen>
  );
}
