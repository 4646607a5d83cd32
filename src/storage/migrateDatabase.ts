import type { Database } from "@/services/database";

import { MIGRATIONS } from "./migrations";

/** Applies the pending `migrations` in one transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await database.executeScript("PRAGMA foreign_keys = ON");
  await database.runTransaction(async (transaction) => {
    const row = await transaction.selectFirst<{ user_version: number }>("PRAGMA user_version");
    const appliedCount = row?.user_version ?? 0;
    if (appliedCount >= migrations.length) return;

    for (const migration of migrations.slice(appliedCount)) {
      await transaction.executeScript(migration);
    }
    await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
