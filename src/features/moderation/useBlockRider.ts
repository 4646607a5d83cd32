import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/api/useErrorMessage";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRequireAccount } from "@/hooks/useRequireAccount";

import { useBlockMutation, type Author } from "./queries";

/** Returns a function that signs a guest in, asks for confirmation and blocks `rider`. */
export function useBlockRider(onBlocked?: (rider: Author) => void): (rider: Author) => void {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireAccount = useRequireAccount();
  const requestConfirmation = useConfirmation();
  const { mutateAsync } = useBlockMutation();

  async function confirmAndBlock(rider: Author): Promise<void> {
    const { nickname } = rider;
    const isConfirmed = await requestConfirmation({
      title: t("moderation.block.title", { nickname }),
      message: t("moderation.block.message"),
      confirmLabel: t("moderation.block.confirm"),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await mutateAsync(rider.id);
      showToast(t("moderation.block.done", { nickname }));
      onBlocked?.(rider);
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  return (rider) => requireAccount(() => void confirmAndBlock(rider));
}
