import { useTranslation } from "react-i18next";

import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useRequireAccount } from "@/hooks/useRequireAccount";

import { useBlockMutation, type Author } from "./queries";

/** Returns a function that signs a guest in, asks for confirmation and blocks `rider`. */
export function useBlockRider(onBlocked?: (rider: Author) => void): (rider: Author) => void {
  const { t } = useTranslation();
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

  return (rider) => requireAccount(() => confirmAndBlock(rider));
}
