import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/api/useErrorMessage";
import type { UploadItem } from "@/features/uploads/uploadItems";
import { useUploadItems, useUploadQueue } from "@/features/uploads/UploadQueueContext";
import { useConfirmation } from "@/hooks/useConfirmation";

import { RIDE_ITEM_KINDS } from "../upload/rideItems";
import { useRideCommands } from "../useRideCommands";
import { DecisionCard } from "./DecisionCard";

const TITLE_KEYS: Record<string, ParseKeys | undefined> = {
  [RIDE_ITEM_KINDS.recording]: "rides.refusal.ride",
  [RIDE_ITEM_KINDS.edit]: "rides.refusal.edit",
  [RIDE_ITEM_KINDS.mileage]: "rides.refusal.mileage",
  [RIDE_ITEM_KINDS.deletion]: "rides.refusal.deletion",
};

interface Props {
  rideId: string;
  onDiscardRide: () => void;
}

/** One card for each of the ride's uploads that the server refused. */
export function RefusalCards({ rideId, onDiscardRide }: Props): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const runCommand = useRideCommands(rideId);
  const refusedItems = useUploadItems().filter((item) => item.subjectId === rideId && item.refusal);

  async function confirmDiscard(item: UploadItem): Promise<void> {
    const isRecording = item.kind === RIDE_ITEM_KINDS.recording;
    const isConfirmed = await requestConfirmation({
      title: t(isRecording ? "rides.refusal.discardRideTitle" : "rides.refusal.discardChangeTitle"),
      message: t(
        isRecording ? "rides.refusal.discardRideMessage" : "rides.refusal.discardChangeMessage",
      ),
      confirmLabel: t("common.discard"),
      destructive: true,
    });
    if (!isConfirmed) return;
    if (isRecording) onDiscardRide();
    // Deleting the ride also removes the part of it that the server accepted.
    await runCommand(({ deleteRide }) => (isRecording ? deleteRide() : queue.discardItem(item)));
  }

  function renderCard(item: UploadItem): ReactElement | null {
    const titleKey = TITLE_KEYS[item.kind];
    if (!titleKey) return null;
    const reassurance = item.kind === RIDE_ITEM_KINDS.recording ? t("rides.refusal.rideKept") : "";
    return (
      <DecisionCard
        key={item.id}
        tone="danger"
        icon="cloud-alert-outline"
        title={t(titleKey)}
        message={`${getErrorMessage(item.refusal)} ${reassurance}`.trim()}
        decline={{ label: t("common.discard"), onPress: () => void confirmDiscard(item) }}
        accept={{
          label: t("common.retry"),
          onPress: () => void runCommand(() => queue.retryItem(item)),
        }}
      />
    );
  }

  return <>{refusedItems.map(renderCard)}</>;
}
