import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";

import { useRecorderState } from "./RecorderContext";

/** Leads back to the active ride from a screen without the tab bar. */
export function ActiveRideNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaused = useRecorderState(({ ride }) => ride?.state === "paused");
  const vehicleName = useRecorderState(({ ride }) => ride?.vehicleName);
  if (vehicleName === undefined) return null;

  return (
    <Notice
      icon="motorbike"
      title={t(isPaused ? "recording.states.paused" : "recording.states.recording")}
      message={vehicleName}
      action={{
        label: t("recording.returnToRide"),
        onPress: () => navigation.navigate("LiveRide"),
      }}
    />
  );
}
