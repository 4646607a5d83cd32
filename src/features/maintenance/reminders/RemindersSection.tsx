import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { SectionHeading } from "@/components/SectionHeading";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import type { Vehicle } from "@/features/garage/queries";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import { formatKm, formatServiceName } from "../formatMaintenance";
import { useRemindersQuery } from "../queries";
import { listServiceTypes } from "../serviceKinds";
import type { Reminder } from "../types";
import { formatInterval } from "./formatReminder";
import { ReminderCard } from "./ReminderCard";
import { calculateStatuses, getBaseline } from "./reminderStatus";

export function RemindersSection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useRemindersQuery(vehicle.id);

  return (
    <>
      <SectionHeading
        title={t("maintenance.reminders.title")}
        action={{
          label: t("common.add"),
          accessibilityLabel: t("maintenance.reminders.add"),
          disabled: !isOnline,
          onPress: () => navigation.navigate("ReminderForm", { vehicleId: vehicle.id }),
        }}
      />
      <QueryView
        query={query}
        skeleton={<Skeleton height={110} />}
        errorTitle={t("maintenance.reminders.loadFailed")}
      >
        {(reminders) => (
          <>
            {calculateStatuses(reminders, vehicle.mileageKm).map((status) => (
              <ReminderCard key={status.reminder.id} status={status}>
                <ReminderDetails reminder={status.reminder} />
              </ReminderCard>
            ))}
            <Suggestions vehicle={vehicle} reminders={reminders} />
          </>
        )}
      </QueryView>
    </>
  );
}

function ReminderDetails({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { vehicleId } = reminder;
  const name = formatServiceName(reminder, t);
  const baseline = getBaseline(reminder);

  return (
    <View style={styles.details}>
      <View style={styles.text}>
        <Text variant="caption">{formatInterval(reminder, t)}</Text>
        <Text variant="caption">
          {t("maintenance.reminders.since", {
            date: format.date(baseline.occurredOn),
            mileage: formatKm(baseline.mileageKm, t),
          })}
        </Text>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="pencil-outline"
          label={t("maintenance.reminders.editNamed", { name })}
          disabled={!isOnline}
          onPress={() => navigation.navigate("ReminderForm", { vehicleId, reminder })}
        />
        <Button
          variant="neutral"
          size="small"
          label={t("maintenance.reminders.log")}
          accessibilityLabel={t("maintenance.reminders.logNamed", { name })}
          disabled={!isOnline}
          onPress={() => navigation.navigate("ServiceEntryForm", { vehicleId, kind: reminder })}
        />
      </View>
    </View>
  );
}

interface SuggestionsProps {
  vehicle: Vehicle;
  reminders: readonly Reminder[];
}

function Suggestions({ vehicle, reminders }: SuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const serviceTypes = listServiceTypes(vehicle.category).filter(
    (type) => type !== "custom" && !reminders.some(({ serviceType }) => serviceType === type),
  );
  if (serviceTypes.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      <Text variant="caption">{t("maintenance.reminders.suggested")}</Text>
      <ChipRow wrap>
        {serviceTypes.map((serviceType) => {
          const name = t(`maintenance.types.${serviceType}`);
          return (
            <Chip
              key={serviceType}
              icon="plus"
              label={name}
              accessibilityLabel={t("maintenance.reminders.suggestNamed", { name })}
              disabled={!isOnline}
              onPress={() =>
                navigation.navigate("ReminderForm", { vehicleId: vehicle.id, serviceType })
              }
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: 200 },
  actions: { flexDirection: "row", gap: spacing.xs },
  suggestions: { gap: spacing.xs },
});
