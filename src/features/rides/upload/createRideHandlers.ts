import { readData, type ApiClient } from "@/api/client";
import { deleteLocalRide, type LocalRide } from "@/features/recording/localRides";
import type { UploadHandler } from "@/features/uploads/UploadHandler";
import {
  deleteUploadItem,
  filterItemsByKind,
  listUploadItems,
  type UploadItem,
} from "@/features/uploads/uploadItems";
import type { Database, SqlExecutor } from "@/services/database";

import type { RideCache } from "../rideCache";
import type { ServerRideDetail } from "../types";
import {
  isRideDeletedError,
  RIDE_ITEM_KINDS,
  type FinishedLocalRide,
  type RideEdit,
} from "./rideItems";
import { createSaveRequest, sendRecording } from "./sendRecording";

interface Dependencies {
  database: Database;
  cache: RideCache;
  createAccountApi(accountId: string): ApiClient;
}

/** Without this, retrying an earlier refused edit of the same field would undo `edit`. */
async function deleteSupersededEdits(
  transaction: SqlExecutor,
  edit: UploadItem<RideEdit>,
): Promise<void> {
  const items = await listUploadItems(transaction, edit.ownerId, edit.subjectId);
  for (const { id, refusal, payload } of filterItemsByKind<RideEdit>(items, edit.kind)) {
    const isSameField = Object.keys(payload).every((field) => field in edit.payload);
    if (refusal && id < edit.id && isSameField) await deleteUploadItem(transaction, id);
  }
}

export function createRideHandlers({
  database,
  cache,
  createAccountApi,
}: Dependencies): UploadHandler[] {
  /** A change to a ride that another phone deleted has nothing left to apply to. */
  async function cacheChangedRide(
    rideId: string,
    response: Promise<ServerRideDetail>,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await cache.storeRide(await response, signal);
    } catch (error) {
      if (!isRideDeletedError(error)) throw error;
      await cache.removeRide(rideId, signal);
    }
  }

  const activeStateHandler: UploadHandler<LocalRide> = {
    kind: RIDE_ITEM_KINDS.activeState,
    isBestEffort: true,
    // The request that ends the other ride may still be queued or in flight.
    isTemporaryError: ({ code }) => code === "active_ride_exists",
    async send({ id: itemId, ownerId, payload: ride }, { signal }) {
      const params = { path: { id: ride.id } };
      // Item ids only grow, so they serve as revisions.
      const body = createSaveRequest(ride, itemId);
      await readData(createAccountApi(ownerId).PUT("/rides/{id}", { params, body, signal }));
    },
  };

  const recordingHandler: UploadHandler<FinishedLocalRide> = {
    kind: RIDE_ITEM_KINDS.recording,
    isPrerequisite: true,
    async send({ ownerId, payload }, context) {
      const ride = await sendRecording(createAccountApi(ownerId), database, payload, context);
      await cache.storeRide(ride, context.signal);
    },
    deleteLocalData: (transaction, { ownerId, subjectId }) =>
      deleteLocalRide(transaction, ownerId, subjectId),
  };

  const editHandler: UploadHandler<RideEdit> = {
    kind: RIDE_ITEM_KINDS.edit,
    send({ ownerId, subjectId: id, payload }, { signal }) {
      const body = "vehicleId" in payload ? { vehicleId: payload.vehicleId } : payload;
      const call = createAccountApi(ownerId).PATCH("/rides/{id}", {
        params: { path: { id } },
        body,
        signal,
      });
      return cacheChangedRide(id, readData(call), signal);
    },
    deleteLocalData: deleteSupersededEdits,
  };

  const mileageHandler: UploadHandler = {
    kind: RIDE_ITEM_KINDS.mileage,
    send({ ownerId, subjectId: id }, { signal }) {
      const call = createAccountApi(ownerId).POST("/rides/{id}/mileage", {
        params: { path: { id } },
        signal,
      });
      return cacheChangedRide(id, readData(call), signal);
    },
  };

  const deletionHandler: UploadHandler = {
    kind: RIDE_ITEM_KINDS.deletion,
    async send({ ownerId, subjectId: id }, { signal }) {
      await readData(
        createAccountApi(ownerId).DELETE("/rides/{id}", { params: { path: { id } }, signal }),
      );
      await cache.removeRide(id, signal);
    },
  };

  return [activeStateHandler, recordingHandler, editHandler, mileageHandler, deletionHandler];
}
