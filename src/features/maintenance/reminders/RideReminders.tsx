import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { Notice } from "@/components/Notice";
import { useOwnedVehicles, type Vehicle } from "@/features/garage/queries";
import { useRide } from "@/features/rides/useRide";
import { useRides } from "@/features/rides/useRides";

import { formatKm, formatServiceName } from "../formatMaintenance";
import { useRemindersQuery } from "../queries";
import { SERVICE_ICONS } from "../serviceKinds";
import { findRideReminders } from "./findRideReminders";
import { getDueMileageKm } from "./reminderStatus";

/** The services that this ride made due, until they are logged. */
export function RideReminders({ rideId }: { rideId: string }): ReactElement | null {
  const { ride } = useRide(rideId);
  const vehicle = useOwnedVehicles().find(({ id }) => id === ride?.vehicleId);
  return vehicle ? <DueNotices rideId={rideId} vehicle={vehicle} /> : null;
}

function DueNotices({ rideId, vehicle }: { rideId: string; vehicle: Vehicle }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { rides } = useRides(vehicle.id);
  const { data: reminders = [] } = useRemindersQuery(vehicle.id);

  return findRideReminders(rideId, vehicle, rides, reminders).map((reminder) => (
    <Notice
      key={reminder.id}
      tone="warning"
      icon={SERVICE_ICONS[reminder.serviceType]}
      title={t("maintenance.reminders.rideTitle", { name: formatServiceName(reminder, t) })}
      message={t("maintenance.reminders.rideMessage", {
        mileage: formatKm(getDueMileageKm(reminder) ?? 0, t),
      })}
      action={{
        label: t("maintenance.reminders.rideAction"),
        disabled: !isOnline,
        onPress: () =>
          navigation.navigate("ServiceEntryForm", { vehicleId: vehicle.id, kind: reminder }),
      }}
    />
  ));
}
