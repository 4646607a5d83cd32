import type { QueryClient } from "@tanstack/react-query";

import { openApiConnection, type ApiConnection } from "@/api/connection";
import { createQueryClient, startFocusTracking } from "@/api/queryClient";
import { startQueryPersistence } from "@/api/queryPersistence";
import type { Services } from "@/services/Services";
import { migrateDatabase } from "@/storage/migrateDatabase";

/** The long-lived objects behind the screens. */
export interface Runtime {
  services: Services;
  connection: ApiConnection;
  queryClient: QueryClient;
  stop(): void;
}

/** The composition root: opens local storage and the session, without waiting for the network. */
export async function createRuntime(services: Services): Promise<Runtime> {
  await migrateDatabase(services.database);
  const connection = await openApiConnection(services);
  const queryClient = createQueryClient();
  const stopPersistence = await startQueryPersistence(queryClient, connection.session, services);
  const stopFocusTracking = startFocusTracking();

  return {
    services,
    connection,
    queryClient,
    stop() {
      stopFocusTracking();
      stopPersistence();
      queryClient.clear();
      connection.close();
    },
  };
}
