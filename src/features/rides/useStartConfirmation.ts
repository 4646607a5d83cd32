import { useTranslation } from "react-i18next";

import { useEndRemoteRide } from "./useEndRemoteRide";
import { useRemoteRideQuery } from "./useRemoteRideQuery";

/**
 * Returns a function that resolves to whether a ride may start: at once, unless another phone's
 * ride is known to be active, which the rider is asked to end. It never waits for the network.
 */
export function useStartConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { data: remoteRide } = useRemoteRideQuery();
  const { confirmEnd } = useEndRemoteRide();

  return async () => !remoteRide || confirmEnd(remoteRide.id, t("rides.otherPhone.endAndStart"));
}
