import type { SqlExecutor } from "@/services/database";

/** The `ownerId` of values that belong to the phone, such as the language, and to guests. */
export const DEVICE_OWNER_ID = "device";

export async function readValue<Value>(
  database: SqlExecutor,
  ownerId: string,
  key: string,
): Promise<Value | null> {
  const row = await database.selectFirst<{ value: string }>(
    "SELECT value FROM key_values WHERE owner_id = ? AND key = ?",
    [ownerId, key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeValue(
  database: SqlExecutor,
  ownerId: string,
  key: string,
  value: unknown,
): Promise<void> {
  await database.execute("REPLACE INTO key_values (owner_id, key, value) VALUES (?, ?, ?)", [
    ownerId,
    key,
    JSON.stringify(value),
  ]);
}

export async function deleteValue(
  database: SqlExecutor,
  ownerId: string,
  key: string,
): Promise<void> {
  await database.execute("DELETE FROM key_values WHERE owner_id = ? AND key = ?", [ownerId, key]);
}
