import { enqueueUpload } from "@/features/uploads/uploadItems";
import type { UploadQueue } from "@/features/uploads/UploadQueue";

import { RIDE_ITEM_KINDS, type RideEdit } from "./rideItems";

/** Each command resolves once it is stored on the phone and shows on every screen. */
export interface RideCommands {
  editRide(edits: readonly RideEdit[]): Promise<void>;
  confirmMileage(): Promise<void>;
  /** Also discards whatever was still queued for the ride. */
  deleteRide(): Promise<void>;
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
    confirmMileage: () =>
      queue.runTransaction((transaction) =>
        enqueueUpload(transaction, { ...subject, kind: RIDE_ITEM_KINDS.mileage, payload: null }),
      ),
    deleteRide: () =>
      queue.runTransaction(async (transaction) => {
        await queue.discardSubject(transaction, ownerId, rideId);
        await enqueueUpload(transaction, {
          ...subject,
          kind: RIDE_ITEM_KINDS.deletion,
          payload: null,
        });
      }),
  };
}
