import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { useLanguage } from "@/hooks/useLanguage";
import { useServices } from "@/services/ServicesContext";
import { getTimeZone } from "@/utils/getTimeZone";

/** Opens a new download link in the browser: a ride's GPX, or without `rideId` the account's zip. */
export function useExportMutation(rideId?: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { apiUrl, openUrl } = useServices();
  const language = useLanguage();

  return useMutation({
    async mutationFn() {
      const body = { timeZone: getTimeZone(), language };
      const { url } = await readData(
        rideId === undefined
          ? api.POST("/exports/account", { body })
          : api.POST("/exports/rides/{id}", { params: { path: { id: rideId } }, body }),
      );
      await openUrl(apiUrl + url);
    },
  });
}
