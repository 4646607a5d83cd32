import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { showToast } from "@/components/showToast";
import { useFormat } from "@/hooks/useFormat";

import { RiderRow } from "./RiderRow";
import { useUnblockMutation } from "./queries";

export function BlockedRiderRow({ block }: { block: Schemas["BlockResponse"] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables: pendingId } = useUnblockMutation();
  const { id, nickname } = block.rider;

  function unblockRider(): void {
    mutate(id, {
      onSuccess: () => showToast(t("moderation.blocked.done", { nickname })),
      onError: (error) => showToast(getErrorMessage(error), "error"),
    });
  }

  return (
    <RiderRow
      rider={block.rider}
      subtitle={t("moderation.blocked.since", { date: format.date(block.createdAt) })}
    >
      <Button
        size="small"
        variant="neutral"
        label={t("moderation.blocked.unblock")}
        accessibilityLabel={t("moderation.blocked.unblockRider", { nickname })}
        loading={isPending && pendingId === id}
        disabled={!isOnline}
        onPress={unblockRider}
      />
    </RiderRow>
  );
}
