import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import type { MenuItem } from "@/components/OverflowMenu";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";

import { useWithdrawRouteMutation } from "./queries";

/** Returns a function that creates the menu item which removes the route from a post. */
export function useWithdrawRouteItem(onWithdrawn?: () => void): (postId: string) => MenuItem {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: withdrawRoute } = useWithdrawRouteMutation();

  async function confirmWithdrawal(postId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("sharing.withdraw.title"),
      message: t("sharing.withdraw.message"),
      confirmLabel: t("sharing.withdraw.confirm"),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await withdrawRoute(postId);
      showToast(t("sharing.withdraw.done"));
      onWithdrawn?.();
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  return (postId) => ({
    label: t("sharing.withdraw.action"),
    icon: "map-marker-off-outline",
    disabled: !isOnline,
    onPress: () => void confirmWithdrawal(postId),
  });
}
