import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, spacing, tones } from "@/theme/tokens";

import type { AttendanceStatus, Schedule } from "../types";
import { useAttendanceMutation } from "./queries";

export const ATTENDANCE_STATUSES = ["going", "maybe", "no"] as const;
const SELECTED_TONES = { going: "success", maybe: "warning", no: "danger" } as const;

/** The three answers with their counts. An answer shows at once, and reverts if it is refused. */
export function AttendancePicker({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables, error } = useAttendanceMutation(schedule.id);
  const selected = isPending ? variables : schedule.myStatus;

  function getCount(status: AttendanceStatus): number {
    return (
      schedule.counts[status] - Number(status === schedule.myStatus) + Number(status === selected)
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t("crews.schedule.question")} style={styles.row}>
        {ATTENDANCE_STATUSES.map((status) => {
          const isSelected = status === selected;
          const tone = SELECTED_TONES[status];
          const label = t(`crews.schedule.status.${status}`);
          return (
            <Touchable
              key={status}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label}, ${getCount(status)}`}
              disabled={!isOnline}
              onPress={() => isSelected || mutate(status)}
              style={[
                styles.option,
                isSelected && {
                  borderColor: tones[tone].foreground,
                  backgroundColor: tones[tone].surface,
                },
              ]}
            >
              <Text variant="display" color={isSelected ? tone : "text"} tabular>
                {getCount(status)}
              </Text>
              <Text variant="label" color={isSelected ? tone : "textSecondary"} align="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
