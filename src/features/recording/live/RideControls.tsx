import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { spacing } from "@/theme/tokens";

import { useRecorder, useRecorderState } from "../RecorderContext";
import { useRequestAccess } from "../useLocationAccess";
import { useRideCommand } from "../useRideCommand";
import { FinishSheet } from "./FinishSheet";

export function RideControls(): ReactElement {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const requestAccess = useRequestAccess();
  const isPaused = useRecorderState(({ ride }) => ride?.state === "paused");
  const { runCommand, isPending } = useRideCommand("change");
  const [isFinishing, setIsFinishing] = useState(false);

  async function resumeRide(): Promise<void> {
    if (await requestAccess()) await recorder.resumeRide();
  }

  return (
    <View style={styles.controls}>
      <Button
        variant="filled"
        size="glove"
        icon={isPaused ? "play" : "pause"}
        label={t(isPaused ? "recording.resume" : "recording.pause")}
        disabled={isPending}
        onPress={() => runCommand(isPaused ? resumeRide : recorder.pauseRide)}
        style={styles.button}
      />
      <Button
        variant="neutral"
        size="glove"
        icon="flag-checkered"
        label={t("recording.finish")}
        onPress={() => setIsFinishing(true)}
        style={styles.button}
      />
      {isFinishing && <FinishSheet onClose={() => setIsFinishing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "38%", paddingHorizontal: spacing.sm },
});
