import { CommonActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/api/useErrorMessage";
import type { UploadItem } from "@/features/uploads/uploadItems";
import { useUploadItems, useUploadQueue } from "@/features/uploads/UploadQueueContext";
import { useConfirmation } from "@/hooks/useConfirmation";

import { isRideDeletedError, RIDE_ITEM_KINDS } from "../upload/rideItems";
import { useRideCommands } from "../useRideCommands";
import { DecisionCard } from "./DecisionCard";

const TITLE_KEYS: Record<string, ParseKeys | undefined> = {
  [RIDE_ITEM_KINDS.recording]: "rides.refusal.ride",
  [RIDE_ITEM_KINDS.edit]: "rides.refusal.edit",
  [RIDE_ITEM_KINDS.mileage]: "rides.refusal.mileage",
  [RIDE_ITEM_KINDS.deletion]: "rides.refusal.deletion",
};

/** One card for each of the ride's uploads that the server refused. */
export function RefusalCards({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    if (isRecording) navigation.goBack();
    // Deleting the ride also removes the part of it that the server accepted.
    await runCommand(({ deleteRide }) => (isRecording ? deleteRide() : queue.discardItem(item)));
  }

  async function saveUnderNewId(): Promise<void> {
    const newRideId = randomUUID();
    if (await runCommand(({ saveAsNewRide }) => saveAsNewRide(newRideId))) {
      navigation.dispatch(CommonActions.setParams({ rideId: newRideId }));
    }
  }

  function renderCard(item: UploadItem): ReactElement | null {
    const titleKey = TITLE_KEYS[item.kind];
    if (!titleKey) return null;
    const isRecording = item.kind === RIDE_ITEM_KINDS.recording;
    const isDeletedElsewhere = isRecording && isRideDeletedError(item.refusal);
    const cause = isDeletedElsewhere
      ? t("rides.refusal.deletedElsewhere")
      : getErrorMessage(item.refusal);
    const accept = isDeletedElsewhere
      ? { label: t("rides.refusal.saveAsNew"), onPress: () => void saveUnderNewId() }
      : { label: t("common.retry"), onPress: () => void runCommand(() => queue.retryItem(item)) };
    return (
      <DecisionCard
        key={item.id}
        tone="danger"
        icon="cloud-alert-outline"
        title={t(titleKey)}
        message={isRecording ? `${cause} ${t("rides.refusal.rideKept")}` : cause}
        decline={{ label: t("common.discard"), onPress: () => void confirmDiscard(item) }}
        accept={accept}
      />
    );
  }

  return <>{refusedItems.map(renderCard)}</>;
}
