import type { Schemas } from "@/api/client";

export type Crew = Schemas["CrewResponse"];
export type MyCrew = Schemas["MyCrewResponse"];
export type CrewStyle = Schemas["CrewStyle"];
export type CrewFields = Schemas["CrewFields"];
export type Member = Schemas["MemberResponse"];
export type Message = Schemas["MessageResponse"];
export type Schedule = Schemas["ScheduleResponse"];
export type ScheduleDetail = Schemas["ScheduleDetailResponse"];
export type ScheduleFields = Schemas["ScheduleFields"];
export type AttendanceStatus = Schemas["AttendanceStatus"];

export function isMemberOf({ membership }: Crew): boolean {
  return membership === "leader" || membership === "member";
}
