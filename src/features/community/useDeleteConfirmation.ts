import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/api/useErrorMessage";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";

/** Returns a function that asks, calls `deleteContent`, and shows its result in a toast. */
export function useDeleteConfirmation(
  contentType: "post" | "comment",
): (deleteContent: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();

  async function confirmAndDelete(deleteContent: () => Promise<unknown>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`community.delete.${contentType}.title`),
      message: t(`community.delete.${contentType}.message`),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteContent();
      showToast(t(`community.delete.${contentType}.done`));
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  return (deleteContent) => void confirmAndDelete(deleteContent);
}
