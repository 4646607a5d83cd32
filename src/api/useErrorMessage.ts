import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ApiError, NetworkError } from "./errors";

/** Returns a function that explains any thrown error in the rider's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (error instanceof NetworkError) return t("errors.network");
      if (error instanceof ApiError) return t(`errors.${error.code}`, t("errors.unknown"));
      return t("errors.unknown");
    },
    [t],
  );
}
