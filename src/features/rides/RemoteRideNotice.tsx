import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { useLocalizeVehicleName } from "@/features/garage/useLocalizeVehicleName";
import { useFormat } from "@/hooks/useFormat";

import { useEndRemoteRide } from "./useEndRemoteRide";
import { useRemoteRideQuery } from "./useRemoteRideQuery";

/** Offers to end a ride that another phone left active. Renders nothing when there is none. */
export function RemoteRideNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: ride } = useRemoteRideQuery();
  const { confirmEnd, isEnding } = useEndRemoteRide();
  const localizeVehicleName = useLocalizeVehicleName();
  if (!ride) return null;

  const { vehicleName } = localizeVehicleName(ride);
  const startedAt = `${format.relativeDay(ride.startedAt)} ${format.time(ride.startedAt)}`;
  return (
    <Notice
      tone="warning"
      icon="cellphone-marker"
      title={t("rides.otherPhone.title")}
      message={t("rides.otherPhone.message", { vehicle: vehicleName, startedAt })}
      action={{
        label: t("rides.otherPhone.end"),
        loading: isEnding,
        onPress: () => void confirmEnd(ride.id, t("rides.otherPhone.end")),
      }}
    />
  );
}
