import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { CrewFormScreen } from "@/features/crews/CrewFormScreen";
import { CrewScreen } from "@/features/crews/CrewScreen";
import { CrewsScreen } from "@/features/crews/CrewsScreen";
import { RemovedMembersScreen } from "@/features/crews/members/RemovedMembersScreen";
import { ScheduleFormScreen } from "@/features/crews/schedules/ScheduleFormScreen";
import { ScheduleScreen } from "@/features/crews/schedules/ScheduleScreen";
import type { Crew, Schedule } from "@/features/crews/types";

export function CrewsRoute(): ReactElement {
  return <CrewsScreen />;
}

function CrewRoute({ route }: StaticScreenProps<{ crewId: string }>): ReactElement {
  return <CrewScreen key={route.params.crewId} {...route.params} />;
}

function CrewFormRoute({ route }: StaticScreenProps<{ crew?: Crew }>): ReactElement {
  return <CrewFormScreen {...route.params} />;
}

function RemovedMembersRoute({ route }: StaticScreenProps<{ crewId: string }>): ReactElement {
  return <RemovedMembersScreen {...route.params} />;
}

function ScheduleRoute({ route }: StaticScreenProps<{ scheduleId: string }>): ReactElement {
  return <ScheduleScreen {...route.params} />;
}

function ScheduleFormRoute({
  route,
}: StaticScreenProps<{ crewId: string; schedule?: Schedule }>): ReactElement {
  return <ScheduleFormScreen {...route.params} />;
}

export const crewsScreens = {
  Crew: CrewRoute,
  CrewForm: CrewFormRoute,
  RemovedMembers: RemovedMembersRoute,
  Schedule: ScheduleRoute,
  ScheduleForm: ScheduleFormRoute,
};
