import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/api/ApiContext";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/components/showToast";

import { useRecorder, useRecorderState } from "../RecorderContext";
import { MIN_RIDE_DISTANCE_M } from "../rules/rideSession";
import { useRideCommand } from "../useRideCommand";
import { useCloseScreen } from "./useCloseScreen";

/** The ride keeps recording until the rider confirms. */
export function FinishSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const session = useSession();
  const recorder = useRecorder();
  const isShort = useRecorderState(
    ({ ride }) => ride !== null && ride.distanceM < MIN_RIDE_DISTANCE_M,
  );
  const { runCommand } = useRideCommand("change");

  async function finishRide(): Promise<void> {
    const ride = await recorder.finishRide();
    // After the session has expired, the ride waits for its owner's next sign-in.
    navigation.dispatch(
      session.getAccountId()
        ? StackActions.replace("RideDetail", { rideId: ride.id })
        : StackActions.replace("SignIn"),
    );
  }

  async function discardRide(): Promise<void> {
    await recorder.discardRide();
    closeScreen();
    showToast(t("recording.finishSheet.discarded"), "info");
  }

  function confirmCommand(command: () => Promise<void>): void {
    onClose();
    runCommand(command);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={
        isShort
          ? t("recording.finishSheet.shortTitle", { distance: MIN_RIDE_DISTANCE_M })
          : t("recording.finishSheet.title")
      }
    >
      {isShort && (
        <Button
          variant="danger"
          size="glove"
          icon="trash-can-outline"
          label={t("recording.finishSheet.discard")}
          onPress={() => confirmCommand(discardRide)}
        />
      )}
      <Button
        variant={isShort ? "outlined" : "filled"}
        size="glove"
        icon="flag-checkered"
        label={t(isShort ? "recording.finishSheet.save" : "recording.finishSheet.confirm")}
        onPress={() => confirmCommand(finishRide)}
      />
      {/* This button covers Finish, so that a double tap cannot end the ride. */}
      <Button
        variant="neutral"
        size="glove"
        label={t("recording.finishSheet.cancel")}
        onPress={onClose}
      />
    </Sheet>
  );
}
