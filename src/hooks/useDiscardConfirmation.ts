import { useTranslation } from "react-i18next";

import { useConfirmation, type ConfirmationOptions } from "./useConfirmation";

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(
  texts?: Pick<ConfirmationOptions, "title" | "message">,
): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      destructive: true,
      ...texts,
    });
}
