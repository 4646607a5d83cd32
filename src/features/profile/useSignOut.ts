import { useTranslation } from "react-i18next";

import { useSession } from "@/api/ApiContext";
import { useRecorderState } from "@/features/recording/RecorderContext";
import { usePendingUploadCount } from "@/features/uploads/UploadQueueContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useServices } from "@/services/ServicesContext";

/** Returns a function that asks, naming what has not reached the server, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const { reportError } = useServices();
  const requestConfirmation = useConfirmation();
  const hasActiveRide = useRecorderState(({ ride }) => ride !== null);
  const hasPendingUploads = usePendingUploadCount() > 0;

  const warnings = [
    hasActiveRide && t("profile.signOut.activeRide"),
    hasPendingUploads && t("profile.signOut.pendingUploads"),
  ].filter(Boolean);

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t("profile.signOut.title"),
      message: warnings.join("\n\n") || t("profile.signOut.message"),
      confirmLabel: t(warnings.length > 0 ? "profile.signOut.anyway" : "profile.signOut.action"),
      destructive: warnings.length > 0,
    });
    if (isConfirmed) await session.signOut().catch(reportError);
  };
}
