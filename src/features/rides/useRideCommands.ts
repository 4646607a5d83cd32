import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { showToast } from "@/components/showToast";
import { useUploadQueue } from "@/features/uploads/UploadQueueContext";
import { useServices } from "@/services/ServicesContext";

import { createRideCommands, type RideCommands } from "./upload/rideCommands";

/** Resolves to false, after telling the rider, when the phone could not store the command. */
type RunRideCommand = (run: (commands: RideCommands) => Promise<void>) => Promise<boolean>;

export function useRideCommands(rideId: string): RunRideCommand {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const queue = useUploadQueue();
  const accountId = useAccountId();

  return async (run) => {
    if (accountId === null) return false;
    try {
      await run(createRideCommands(queue, accountId, rideId));
      return true;
    } catch (error) {
      reportError(error);
      showToast(t("rides.saveFailed"), "error");
      return false;
    }
  };
}
