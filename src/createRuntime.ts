import type { QueryClient } from "@tanstack/react-query";

import { openApiConnection, type ApiConnection } from "@/api/connection";
import { createQueryClient, startFocusTracking } from "@/api/queryClient";
import { startQueryPersistence } from "@/api/queryPersistence";
import { createSocketClient } from "@/api/socketClient";
import { openCompareStore, type CompareStore } from "@/features/catalog/compare/compareStore";
import { postKeys } from "@/features/community/postKeys";
import { openMessageOutbox } from "@/features/crews/board/messageOutbox";
import type { CrewChat } from "@/features/crews/CrewChatContext";
import { vehicleKeys } from "@/features/garage/queries";
import { preparePhotoStorage } from "@/features/photos/preparePhotoStorage";
import { vehiclePhotoList } from "@/features/garage/album/vehiclePhotoList";
import { createPhotoHandlers } from "@/features/photos/upload/createPhotoHandlers";
import { startAccountErasure } from "@/features/profile/deletion/accountErasure";
import { applyStoredLanguage } from "@/features/profile/language";
import { startSignOutCleanup } from "@/features/profile/startSignOutCleanup";
import { connectRecorder, getRecorder } from "@/features/recording/connectRecorder";
import type { Recorder } from "@/features/recording/Recorder";
import { createRideCache, type RideCache } from "@/features/rides/rideCache";
import { ridePhotoList } from "@/features/rides/ridePhotoList";
import { createRideEventHooks } from "@/features/rides/upload/createRideEventHooks";
import { createRideHandlers } from "@/features/rides/upload/createRideHandlers";
import { createStatisticsCache } from "@/features/statistics/statisticsCache";
import { startUploadQueue } from "@/features/uploads/startUploadQueue";
import type { UploadQueue } from "@/features/uploads/UploadQueue";
import type { Services } from "@/services/Services";
import { migrateDatabase } from "@/storage/migrateDatabase";

/** The long-lived objects behind the screens. */
export interface Runtime {
  services: Services;
  connection: ApiConnection;
  queryClient: QueryClient;
  uploadQueue: UploadQueue;
  rideCache: RideCache;
  recorder: Recorder;
  compareStore: CompareStore;
  crewChat: CrewChat;
  stop(): void;
}

/** The composition root: opens local storage and the session, without waiting for the network. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const cleanups: (() => void)[] = [];
  const stop = (): void =>
    cleanups
      .splice(0)
      .reverse()
      .forEach((cleanUp) => cleanUp());
  try {
    return { ...(await startParts(services, (cleanUp) => cleanups.push(cleanUp))), stop };
  } catch (error) {
    // A retry would otherwise run beside this attempt's session and upload queue.
    stop();
    throw error;
  }
}

async function startParts(
  services: Services,
  addCleanup: (cleanUp: () => void) => void,
): Promise<Omit<Runtime, "stop">> {
  const { database, reportError } = services;
  await migrateDatabase(database);
  await applyStoredLanguage(database);
  await preparePhotoStorage(services);
  const connection = await openApiConnection(services);
  addCleanup(connection.close);
  const queryClient = createQueryClient();
  addCleanup(() => queryClient.clear());
  const persistence = await startQueryPersistence(queryClient, connection.session, services);
  addCleanup(persistence.stop);
  addCleanup(startFocusTracking());
  addCleanup(startSignOutCleanup(connection.session, services));

  const { createAccountApi } = connection;
  const rideCache = createRideCache({
    queryClient,
    saveQueryCache: persistence.saveCache,
    derivedCache: createStatisticsCache(queryClient),
    dependentKeys: [vehicleKeys.all, postKeys.all],
  });
  const uploadQueue = await startUploadQueue(connection.session, {
    database,
    reportError,
    handlers: [
      ...createRideHandlers({ database, createAccountApi, cache: rideCache }),
      ...createPhotoHandlers([ridePhotoList, vehiclePhotoList], {
        database,
        createAccountApi,
        queryClient,
        saveQueryCache: persistence.saveCache,
      }),
    ],
  });
  addCleanup(uploadQueue.stop);
  const rideEventHooks = createRideEventHooks(uploadQueue, reportError);
  addCleanup(await connectRecorder(services, connection.session, rideEventHooks));
  addCleanup(startAccountErasure(connection, services));
  const socket = createSocketClient(connection.session, services);
  addCleanup(socket.stop);
  const outbox = await openMessageOutbox(connection.session, socket, queryClient, services);

  return {
    services,
    connection,
    queryClient,
    uploadQueue,
    rideCache,
    recorder: getRecorder(services),
    compareStore: await openCompareStore(connection.session, services),
    crewChat: { socket, outbox },
  };
}
