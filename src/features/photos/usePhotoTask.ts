import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { useServices } from "@/services/ServicesContext";

/** Returns a function that runs a write to the phone's database, and shows and reports a failure. */
export function usePhotoTask(): (task: () => Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  const { reportError } = useServices();

  return async (task) => {
    try {
      await task();
    } catch (error) {
      reportError(error);
      showToast(t("photos.saveFailed"), "error");
    }
  };
}
