import type { Vehicle } from "@/features/garage/queries";
import { useNow } from "@/hooks/useNow";

import { useRemindersQuery } from "../queries";
import { calculateStatuses, type ReminderStatus } from "./reminderStatus";

/** Nearest first. Empty while the reminders load. */
export function useReminderStatuses(vehicle: Vehicle): ReminderStatus[] {
  const { data: reminders = [] } = useRemindersQuery(vehicle.id);
  return calculateStatuses(reminders, vehicle.mileageKm, useNow());
}
