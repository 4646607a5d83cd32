import type { SQLiteDatabase } from "expo-sqlite";

import type { Database } from "@/services/database";
import { createDatabase } from "@/storage/createDatabase";

export const DATABASE_NAME = "hairpin.db";

export function wrapSqliteDatabase(sqlite: SQLiteDatabase): Database {
  return createDatabase({
    executeScript: (sql) => sqlite.execAsync(sql),
    execute: async (sql, parameters = []) => ({
      changedRowCount: (await sqlite.runAsync(sql, parameters)).changes,
    }),
    selectAll: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    selectFirst: (sql, parameters = []) => sqlite.getFirstAsync(sql, parameters),
  });
}
