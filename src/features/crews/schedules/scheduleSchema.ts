import { nextSaturday } from "date-fns/nextSaturday";
import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { createTextSchema } from "@/utils/createTextSchema";
import { parseLocalDateTime, toLocalDate, toLocalTime } from "@/utils/localDateTime";

import type { Schedule, ScheduleFields } from "../types";

const DEFAULT_START_TIME = "09:00";

export interface ScheduleFormValues {
  title: string;
  date: string;
  time: string;
  meetPoint: string;
  note: string;
}

export function createScheduleFormValues(schedule?: Schedule): ScheduleFormValues {
  const { title = "", meetPoint = "", note = "", startsAt } = schedule ?? {};
  const date = toLocalDate(startsAt ? new Date(startsAt) : nextSaturday(new Date()));
  const time = startsAt ? toLocalTime(new Date(startsAt)) : DEFAULT_START_TIME;
  return { title, date, time, meetPoint, note };
}

/** An unedited start of `schedule` is sent as it was stored, and may already have passed. */
export function createScheduleSchema(
  schedule?: Schedule,
): z.ZodType<ScheduleFields, z.ZodTypeDef, ScheduleFormValues> {
  const initial = createScheduleFormValues(schedule);

  function getStartsAt({ date, time }: ScheduleFormValues): string {
    if (schedule && date === initial.date && time === initial.time) return schedule.startsAt;
    return parseLocalDateTime(date, time).toISOString();
  }

  function isStartAllowed(values: ScheduleFormValues): boolean {
    const startsAt = getStartsAt(values);
    return startsAt === schedule?.startsAt || Date.parse(startsAt) > Date.now();
  }

  return z
    .object({
      title: createTextSchema({ min: 1, max: LIMITS.MAX_SCHEDULE_TITLE_LENGTH }),
      date: z.string(),
      time: z.string(),
      meetPoint: createTextSchema({ min: 1, max: LIMITS.MAX_MEET_POINT_LENGTH }),
      note: createTextSchema({ max: LIMITS.MAX_SCHEDULE_NOTE_LENGTH }),
    })
    .refine(isStartAllowed, { path: ["time"], message: "errors.start_in_past" })
    .transform((values) => {
      const { title, meetPoint, note } = values;
      return { title, meetPoint, note, startsAt: getStartsAt(values) };
    });
}
