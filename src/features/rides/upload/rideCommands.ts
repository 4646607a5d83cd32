import type { MileageAddition } from "@/features/garage/queuedMileage";
import { changeLocalRideId } from "@/features/recording/localRides";
import {
  deleteUploadItem,
  enqueueUpload,
  listUploadItems,
  type UploadItem,
} from "@/features/uploads/uploadItems";
import type { UploadQueue } from "@/features/uploads/UploadQueue";

import { RIDE_ITEM_KINDS, type FinishedLocalRide, type RideEdit } from "./rideItems";

/** Each command resolves once it is stored on the phone and shows on every screen. */
export interface RideCommands {
  editRide(edits: readonly RideEdit[]): Promise<void>;
  confirmMileage(addition: MileageAddition): Promise<void>;
  /** Also discards whatever was still queued for the ride, except an uploaded ride's mileage. */
  deleteRide(): Promise<void>;
  /** Queues a local ride and its changes under `newRideId`, after another phone deleted its id. */
  saveAsNewRide(newRideId: string): Promise<void>;
}

/** The items that put a ride's distance on the right vehicle. They need the ride on the server. */
function selectMileageItems(rideItems: readonly UploadItem[]): UploadItem[] {
  if (rideItems.some(({ kind }) => kind === RIDE_ITEM_KINDS.recording)) return [];
  return rideItems.filter(
    ({ kind, payload, refusal }) =>
      !refusal &&
      (kind === RIDE_ITEM_KINDS.mileage ||
        (kind === RIDE_ITEM_KINDS.edit && "vehicleId" in (payload as RideEdit))),
  );
}

export function createRideCommands(
  queue: UploadQueue,
  ownerId: string,
  rideId: string,
): RideCommands {
  const subject = { ownerId, subjectId: rideId };

  return {
    editRide: (edits) =>
      queue.runTransaction(async (transaction) => {
        for (const payload of edits) {
          await enqueueUpload(transaction, { ...subject, kind: RIDE_ITEM_KINDS.edit, payload });
        }
      }),
    confirmMileage: (payload) =>
      queue.runTransaction((transaction) =>
        enqueueUpload(transaction, { ...subject, kind: RIDE_ITEM_KINDS.mileage, payload }),
      ),
    saveAsNewRide: (newRideId) =>
      queue.runTransaction(async (transaction) => {
        for (const item of await listUploadItems(transaction, ownerId, rideId)) {
          const movedItem = { ...item, subjectId: newRideId };
          if (item.kind === RIDE_ITEM_KINDS.recording) {
            const ride = item.payload as FinishedLocalRide;
            await changeLocalRideId(transaction, ride, newRideId);
            movedItem.payload = { ...ride, id: newRideId };
          }
          await deleteUploadItem(transaction, item.id);
          await enqueueUpload(transaction, movedItem);
        }
      }),
    deleteRide: () =>
      queue.runTransaction(async (transaction) => {
        const rideItems = await listUploadItems(transaction, ownerId, rideId);
        await queue.discardSubject(transaction, ownerId, rideId);
        for (const item of selectMileageItems(rideItems)) await enqueueUpload(transaction, item);
        await enqueueUpload(transaction, {
          ...subject,
          kind: RIDE_ITEM_KINDS.deletion,
          payload: null,
        });
      }),
  };
}
