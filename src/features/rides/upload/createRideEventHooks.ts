import type { RideEvent, RideEventHooks } from "@/features/recording/Recorder";
import { enqueueUpload } from "@/features/uploads/uploadItems";
import type { UploadQueue } from "@/features/uploads/UploadQueue";

import { RIDE_ITEM_KINDS } from "./rideItems";

const ITEM_KINDS: Record<RideEvent["type"], string> = {
  started: RIDE_ITEM_KINDS.activeState,
  paused: RIDE_ITEM_KINDS.activeState,
  resumed: RIDE_ITEM_KINDS.activeState,
  finished: RIDE_ITEM_KINDS.recording,
  // The server may hold the ride as active.
  discarded: RIDE_ITEM_KINDS.deletion,
};

/** Queues each recorder event in the transaction that stores it, so that no kill can separate them. */
export function createRideEventHooks(
  queue: UploadQueue,
  reportError: (error: unknown) => void,
): RideEventHooks {
  return {
    async writeEvent(transaction, { type, ride }) {
      const { id: subjectId, ownerId } = ride;
      // An unsent active state is obsolete, and must not delay the finished ride.
      await queue.discardSubject(transaction, ownerId, subjectId);
      await enqueueUpload(transaction, {
        ownerId,
        subjectId,
        kind: ITEM_KINDS[type],
        payload: ride,
      });
    },
    notifyCommitted({ ride }) {
      queue.reloadItems(ride.id).catch(reportError);
    },
  };
}
