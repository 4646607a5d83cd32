import { useNavigation } from "@react-navigation/native";

import type { RideVehicle } from "./Recorder";
import { useRecorder } from "./RecorderContext";
import { useRequestAccess } from "./useLocationAccess";
import { useRideCommand } from "./useRideCommand";

/** Asked before a new ride is created. It resolves to false to cancel the start. */
export type ConfirmStart = () => Promise<boolean>;

interface StartRideFlow {
  startRide(vehicle: RideVehicle): void;
  isStarting: boolean;
}

/**
 * Starts a ride and opens the live screen. Without location access it creates no ride and that
 * screen explains why; with a ride already active it opens that ride.
 */
export function useStartRide(confirmStart?: ConfirmStart): StartRideFlow {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const requestAccess = useRequestAccess();
  const { runCommand, isPending } = useRideCommand("start");

  function startRide(vehicle: RideVehicle): void {
    runCommand(async () => {
      const isNewRide = recorder.store.getState().ride === null;
      if (isNewRide && confirmStart && !(await confirmStart())) return;
      if (await requestAccess()) await recorder.startRide(vehicle);
      navigation.navigate("LiveRide", { vehicleId: vehicle.id });
    });
  }

  return { startRide, isStarting: isPending };
}
