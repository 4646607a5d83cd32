import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { useServices } from "@/services/ServicesContext";

interface RideCommandRunner {
  runCommand(command: () => Promise<void>): void;
  isPending: boolean;
}

/** Runs a recorder command with a vibration strong enough for gloves, and shows its failure. */
export function useRideCommand(failure: "start" | "change"): RideCommandRunner {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const [isPending, setIsPending] = useState(false);

  function runCommand(command: () => Promise<void>): void {
    setIsPending(true);
    impactAsync(ImpactFeedbackStyle.Heavy).catch(reportError);
    command()
      .catch((error: unknown) => {
        reportError(error);
        showToast(t(`recording.failures.${failure}`), "error");
      })
      .finally(() => setIsPending(false));
  }

  return { runCommand, isPending };
}
