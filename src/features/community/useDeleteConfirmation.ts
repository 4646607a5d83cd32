import { useTranslation } from "react-i18next";

import { useConfirmedAction } from "@/hooks/useConfirmedAction";

/** Returns a function that asks, calls `deleteContent`, and shows its result in a toast. */
export function useDeleteConfirmation(
  contentType: "post" | "comment",
): (deleteContent: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();

  return (deleteContent) =>
    runConfirmedAction({
      title: t(`community.delete.${contentType}.title`),
      message: t(`community.delete.${contentType}.message`),
      confirmLabel: t("common.delete"),
      destructive: true,
      run: deleteContent,
      successMessage: t(`community.delete.${contentType}.done`),
    });
}
