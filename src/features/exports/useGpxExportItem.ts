import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import type { MenuItem } from "@/components/OverflowMenu";
import { showToast } from "@/components/showToast";
import { useRide } from "@/features/rides/useRide";

import { useExportMutation } from "./useExportMutation";

export function useGpxExportItem(rideId: string): MenuItem {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { ride } = useRide(rideId);
  const { mutate, isPending } = useExportMutation(rideId);

  function exportRide(): void {
    if (!isOnline) showToast(t("exports.offline"), "info");
    else if (!ride?.isUploadComplete) showToast(t("exports.notUploaded"), "info");
    else mutate(undefined, { onError: (error) => showToast(getErrorMessage(error), "error") });
  }

  return {
    label: t("exports.gpx"),
    icon: "file-download-outline",
    disabled: isPending,
    onPress: exportRide,
  };
}
