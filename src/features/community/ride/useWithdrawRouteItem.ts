import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import type { MenuItem } from "@/components/OverflowMenu";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";

import { useWithdrawRouteMutation } from "./queries";

/** Returns a function that creates the menu item which removes the route from a post. */
export function useWithdrawRouteItem(onWithdrawn?: () => void): (postId: string) => MenuItem {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runConfirmedAction = useConfirmedAction();
  const { mutateAsync: withdrawRoute } = useWithdrawRouteMutation();

  function confirmWithdrawal(postId: string): void {
    runConfirmedAction({
      title: t("sharing.withdraw.title"),
      message: t("sharing.withdraw.message"),
      confirmLabel: t("sharing.withdraw.confirm"),
      destructive: true,
      run: () => withdrawRoute(postId),
      successMessage: t("sharing.withdraw.done"),
      onSuccess: onWithdrawn,
    });
  }

  return (postId) => ({
    label: t("sharing.withdraw.action"),
    icon: "map-marker-off-outline",
    disabled: !isOnline,
    onPress: () => confirmWithdrawal(postId),
  });
}
