import type { QueryClient } from "@tanstack/react-query";

import { openApiConnection, type ApiConnection } from "@/api/connection";
import { createQueryClient, startFocusTracking } from "@/api/queryClient";
import { startQueryPersistence } from "@/api/queryPersistence";
import { createRideCache } from "@/features/rides/rideCache";
import { createRideHandlers } from "@/features/rides/upload/createRideHandlers";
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
  stop(): void;
}

/** The composition root: opens local storage and the session, without waiting for the network. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const { database, reportError } = services;
  await migrateDatabase(database);
  const connection = await openApiConnection(services);
  const queryClient = createQueryClient();
  const persistence = await startQueryPersistence(queryClient, connection.session, services);
  const stopFocusTracking = startFocusTracking();

  const { createAccountApi } = connection;
  const rideCache = createRideCache({
    queryClient,
    saveQueryCache: persistence.saveCache,
    dependentKeys: [["vehicles"]],
  });
  const uploadQueue = await startUploadQueue(connection.session, {
    database,
    reportError,
    handlers: [...createRideHandlers({ database, createAccountApi, cache: rideCache })],
  });

  return {
    services,
    connection,
    queryClient,
    uploadQueue,
    stop() {
      uploadQueue.stop();
      stopFocusTracking();
      persistence.stop();
      queryClient.clear();
      connection.close();
    },
  };
}
