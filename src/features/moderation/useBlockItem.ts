import { useTranslation } from "react-i18next";

import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { useIsOnline } from "@/api/connectivity";
import type { MenuItem } from "@/components/OverflowMenu";

import { useBlockMutation, type Author } from "./queries";

/** Returns a function that creates the menu item which blocks `rider`. A guest signs in first. */
export function useBlockItem(onBlocked?: (rider: Author) => void): (rider: Author) => MenuItem {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requireAccount = useRequireAccount();
  const runConfirmedAction = useConfirmedAction();
  const { mutateAsync } = useBlockMutation();

  function confirmAndBlock(rider: Author): void {
    const { nickname } = rider;
    runConfirmedAction({
      title: t("moderation.block.title", { nickname }),
      message: t("moderation.block.message"),
      confirmLabel: t("moderation.block.confirm"),
      destructive: true,
      run: () => mutateAsync(rider.id),
      successMessage: t("moderation.block.done", { nickname }),
      onSuccess: () => onBlocked?.(rider),
    });
  }

  return (rider) => ({
    label: t("moderation.block.action"),
    icon: "account-cancel-outline",
    destructive: true,
    disabled: !isOnline,
    onPress: () => requireAccount(() => confirmAndBlock(rider)),
  });
}
