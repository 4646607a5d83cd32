import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";

import type { RideVehicle } from "./Recorder";
import { useRecorderState } from "./RecorderContext";
import { useStartRide, type ConfirmStart } from "./useStartRide";

interface Props {
  vehicle: RideVehicle;
  confirmStart?: ConfirmStart;
}

/** Starts a ride on `vehicle`, or returns to the ride that is already active. */
export function StartRideButton({ vehicle, confirmStart }: Props): ReactElement {
  const { t } = useTranslation();
  const { startRide, isStarting } = useStartRide(confirmStart);
  const hasActiveRide = useRecorderState((state) => state.ride !== null);

  return (
    <Button
      variant="filled"
      size="large"
      icon={hasActiveRide ? "navigation-variant" : "play"}
      label={t(hasActiveRide ? "recording.openRide" : "recording.start")}
      loading={isStarting}
      onPress={() => startRide(vehicle)}
    />
  );
}
