import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import type { Vehicle } from "@/features/garage/queries";
import { spacing } from "@/theme/tokens";

import { RunningCostsCard } from "./fuel/RunningCostsCard";
import { LOG_ICONS } from "./LogScreen";
import { useRunningCostsQuery } from "./queries";
import { ReminderCard } from "./reminders/ReminderCard";
import { useReminderStatuses } from "./reminders/useReminderStatuses";

/** Vehicle Detail's part: the nearest reminder, the two logs and the running costs. */
export function MaintenanceCards({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nearest] = useReminderStatuses(vehicle);
  const { data: costs, isLoadingError, refetch } = useRunningCostsQuery(vehicle.id);
  const { serviceEntryCount = 0, fuelEntryCount = 0 } = costs ?? {};
  const openServiceLog = (): void => navigation.navigate("ServiceLog", { vehicleId: vehicle.id });

  return (
    <>
      {nearest && <ReminderCard status={nearest} onPress={openServiceLog} />}
      <Card style={styles.links}>
        <ListRow
          icon={LOG_ICONS.service}
          title={t("maintenance.service.title")}
          subtitle={
            serviceEntryCount > 0
              ? t("maintenance.service.recordCount", { count: serviceEntryCount })
              : t("maintenance.service.summary")
          }
          onPress={openServiceLog}
        />
        <Divider />
        <ListRow
          icon={LOG_ICONS.fuel}
          title={t("maintenance.fuel.title")}
          subtitle={
            fuelEntryCount > 0
              ? t("maintenance.fuel.entryCount", { count: fuelEntryCount })
              : t("maintenance.fuel.summary")
          }
          onPress={() => navigation.navigate("FuelLog", { vehicleId: vehicle.id })}
        />
      </Card>
      {costs && serviceEntryCount + fuelEntryCount > 0 && <RunningCostsCard costs={costs} />}
      {isLoadingError && (
        <Notice
          tone="warning"
          message={t("maintenance.costs.loadFailed")}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: spacing.xs },
});
