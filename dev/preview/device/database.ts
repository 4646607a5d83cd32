import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_NAME, wrapSqliteDatabase } from "@/native/database";
import type { Database } from "@/services/database";

import { createDeviceStore } from "./createDeviceStore";

export const storageStore = createDeviceStore("storage", { isFull: false });

/** Every transaction fails while the storage is full, including the one at launch. */
export async function openPreviewDatabase(): Promise<Database> {
  const database = wrapSqliteDatabase(await openDatabaseAsync(DATABASE_NAME));
  return {
    ...database,
    async runTransaction(task) {
      if (storageStore.getState().isFull) throw new Error("database or disk is full");
      return database.runTransaction(task);
    },
  };
}
