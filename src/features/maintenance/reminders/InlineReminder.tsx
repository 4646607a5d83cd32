import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/Text";
import type { Vehicle } from "@/features/garage/queries";

import { formatStatus } from "./formatReminder";
import { URGENCY_TONES } from "./ReminderCard";
import { useReminderStatuses } from "./useReminderStatuses";

/** The nearest reminder, as text that continues the mileage on Home's card. */
export function InlineReminder({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { t } = useTranslation();
  const [nearest] = useReminderStatuses(vehicle);
  if (!nearest) return null;
  return (
    <>
      {"\u00a0· "}
      <Text variant="caption" color={URGENCY_TONES[nearest.urgency]}>
        {formatStatus(nearest, "inline", t)}
      </Text>
    </>
  );
}
