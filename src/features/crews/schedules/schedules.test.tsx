import { fireEvent, screen } from "@testing-library/react-native";

import { createApiError } from "@/testing/FakeApi";
import { FakeCrewServer, TEST_CREW } from "@/testing/FakeCrewServer";
import { renderScreen } from "@/testing/render";

import type { ScheduleDetail } from "../types";
import { createScheduleFormValues, createScheduleSchema } from "./scheduleSchema";
import { ScheduleScreen } from "./ScheduleScreen";

const SCHEDULE: ScheduleDetail = {
  id: "schedule-1",
  crewId: TEST_CREW.id,
  title: "Lake loop",
  startsAt: "2020-01-16T00:00:30Z",
  meetPoint: "Yangpyeong",
  note: "",
  isCancelled: false,
  isPast: false,
  counts: { going: 3, maybe: 0, no: 0 },
  myStatus: "going",
  attendees: [],
};

async function openSchedule(getSchedule: () => ScheduleDetail | Promise<never>) {
  const server = await FakeCrewServer.create();
  server.api.handle("get", "/schedules/{id}", getSchedule);
  return renderScreen(<ScheduleScreen scheduleId={SCHEDULE.id} />, server);
}

it("moves the count at once, and back when the answer is refused", async () => {
  const { api } = await openSchedule(() => SCHEDULE);
  let refuseAnswer!: (error: Error) => void;
  api.handle(
    "put",
    "/schedules/{id}/attendance",
    () => new Promise((_, reject) => (refuseAnswer = reject)),
  );

  fireEvent.press(await screen.findByRole("radio", { name: "Maybe, 0" }));
  expect(await screen.findByRole("radio", { name: "Going, 2" })).not.toBeChecked();
  refuseAnswer(createApiError(409, "schedule_closed"));

  expect(await screen.findByRole("radio", { name: "Going, 3" })).toBeChecked();
});

it("offers no answers for a cancelled ride", async () => {
  await openSchedule(() => ({ ...SCHEDULE, isCancelled: true }));

  expect(await screen.findByText("The leader cancelled this ride.")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

it("tells a former member that the schedule is not available", async () => {
  await openSchedule(() => Promise.reject(createApiError(403, "not_crew_member")));

  expect(await screen.findByText("This schedule isn’t available")).toBeOnTheScreen();
});

it("refuses a new start in the past", () => {
  const { error } = createScheduleSchema().safeParse(createScheduleFormValues(SCHEDULE));

  expect(error?.issues).toMatchObject([{ path: ["time"], message: "errors.start_in_past" }]);
});

it("sends an unedited start as it was stored", () => {
  const fields = createScheduleSchema(SCHEDULE).parse(createScheduleFormValues(SCHEDULE));

  expect(fields.startsAt).toBe(SCHEDULE.startsAt);
});
