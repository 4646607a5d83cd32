import type { Database, SqlExecutor } from "@/services/database";
import { DEVICE_OWNER_ID } from "@/storage/keyValues";

/** Read from the schema, so that a new table is covered. Any other table must cascade from these. */
async function listOwnedTables(database: SqlExecutor): Promise<string[]> {
  const rows = await database.selectAll<{ name: string }>(
    `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'owner_id'`,
  );
  return rows.map(({ name }) => name);
}

/** The accounts that have any data on this phone. */
export async function listLocalAccountIds(database: SqlExecutor): Promise<string[]> {
  const selects = (await listOwnedTables(database)).map((name) => `SELECT owner_id FROM ${name}`);
  const rows = await database.selectAll<{ owner_id: string }>(selects.join(" UNION "));
  return rows.map((row) => row.owner_id).filter((ownerId) => ownerId !== DEVICE_OWNER_ID);
}

export async function deleteLocalAccount(database: Database, accountId: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const name of await listOwnedTables(transaction)) {
      await transaction.execute(`DELETE FROM ${name} WHERE owner_id = ?`, [accountId]);
    }
  });
  // The write-ahead log would keep earlier versions of the deleted rows.
  await database.executeScript("PRAGMA wal_checkpoint(TRUNCATE)");
}
