import initSqlJs from "sql.js";

import type { Database, SqlExecutor, SqlValue } from "@/services/database";
import { createDatabase } from "@/storage/createDatabase";
import { migrateDatabase } from "@/storage/migrateDatabase";

/** Opens an empty in-memory SQLite database that runs the same SQL as the phone's. */
export async function openMemoryConnection(loadSqlJs = initSqlJs): Promise<SqlExecutor> {
  const sqlite = new (await loadSqlJs()).Database();

  async function selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    const statement = sqlite.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  return {
    executeScript: async (sql) => void sqlite.exec(sql),
    execute: async (sql, parameters) => ({
      changedRowCount: sqlite.run(sql, parameters).getRowsModified(),
    }),
    selectAll,
    selectFirst: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await selectAll<Row>(sql, parameters))[0] ?? null,
  };
}

export async function createMemoryDatabase(): Promise<Database> {
  const database = createDatabase(await openMemoryConnection());
  await migrateDatabase(database);
  return database;
}
