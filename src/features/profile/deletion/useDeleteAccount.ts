import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi, useSession } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { CURRENT_USER_KEY } from "@/api/currentUser";
import { NetworkError } from "@/api/errors";
import { showToast } from "@/components/showToast";
import { useLanguage } from "@/hooks/useLanguage";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useServices } from "@/services/ServicesContext";

import { eraseAccount } from "./accountErasure";

export function useSendDeletionCodeMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: () => readData(api.POST("/me/deletion/code", { body: { language } })),
  });
}

/** Returns a function that asks a last time, and deletes the account on the server and the phone. */
export function useDeleteAccount(
  accountId: string,
): (body: Schemas["DeleteAccountRequest"]) => Promise<void> {
  const { t } = useTranslation();
  const api = useApi();
  const session = useSession();
  const services = useServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();

  return async (body) => {
    const isConfirmed = await requestConfirmation({
      title: t("profile.deletion.confirmTitle"),
      message: t("profile.deletion.confirmMessage"),
      confirmLabel: t("profile.deletion.confirm"),
      destructive: true,
    });
    if (!isConfirmed) return;

    try {
      await readData(api.POST("/me/deletion", { body }));
    } catch (error) {
      // If only the response was lost, this refetch ends the session and the erasure follows.
      if (error instanceof NetworkError) {
        void queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
      }
      throw error;
    }
    await session.signOut().catch(services.reportError);
    await eraseAccount(services, session, accountId).catch(services.reportError);
    showToast(t("profile.deletion.done"));
  };
}
