import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { useErrorMessage } from "@/api/useErrorMessage";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";

import { rideKeys } from "./rideKeys";

interface EndRemoteRide {
  /** Resolves to the rider's answer without waiting for the server, which must not delay a start. */
  confirmEnd(rideId: string, confirmLabel: string): Promise<boolean>;
  isEnding: boolean;
}

export function useEndRemoteRide(): EndRemoteRide {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const mutation = useMutation({
    mutationFn: (id: string) => readData(api.POST("/rides/{id}/end", { params: { path: { id } } })),
    onSuccess: () => showToast(t("rides.otherPhone.ended")),
    onError: (error) => showToast(getErrorMessage(error), "error"),
    onSettled: () => queryClient.invalidateQueries({ queryKey: rideKeys.all }),
  });

  return {
    async confirmEnd(rideId, confirmLabel) {
      const isConfirmed = await requestConfirmation({
        title: t("rides.otherPhone.title"),
        message: t("rides.otherPhone.explanation"),
        confirmLabel,
      });
      if (isConfirmed) mutation.mutate(rideId);
      return isConfirmed;
    },
    isEnding: mutation.isPending,
  };
}
