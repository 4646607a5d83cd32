import { ApiError } from "@/api/errors";
import type { SqlExecutor } from "@/services/database";

interface NewUploadItem<Payload = unknown> {
  ownerId: string;
  /** Items with the same subject, such as one ride, are sent in the order they were inserted. */
  subjectId: string;
  kind: string;
  /** Small JSON, held in memory. Bulk data stays in a table of the item's feature. */
  payload: Payload;
}

export interface UploadItem<Payload = unknown> extends NewUploadItem<Payload> {
  id: number;
  /** The response that stopped the item until the rider retries or discards it. */
  refusal: ApiError | null;
}

type UploadItemRow = Omit<UploadItem<string>, "refusal"> & { refusal: string | null };
type StoredRefusal = Pick<ApiError, "status" | "code" | "fields">;

function parseRefusal(json: string): ApiError {
  const { status, code, fields } = JSON.parse(json) as StoredRefusal;
  return new ApiError(status, code, fields);
}

function serializeRefusal({ status, code, fields }: StoredRefusal): string {
  return JSON.stringify({ status, code, fields });
}

/** Call inside `UploadQueue.runTransaction`, or call `UploadQueue.reloadItems` after the commit. */
export async function enqueueUpload<Payload>(
  transaction: SqlExecutor,
  item: NewUploadItem<Payload>,
): Promise<void> {
  await transaction.execute(
    "INSERT INTO upload_items (owner_id, subject_id, kind, payload) VALUES (?, ?, ?, ?)",
    [item.ownerId, item.subjectId, item.kind, JSON.stringify(item.payload)],
  );
}

/** Oldest first: all of the account's items, or those of `subjectId`. */
export async function listUploadItems(
  database: SqlExecutor,
  ownerId: string,
  subjectId?: string,
): Promise<UploadItem[]> {
  const subjectCondition = subjectId ? "AND subject_id = ?" : "";
  const rows = await database.selectAll<UploadItemRow>(
    `SELECT id, owner_id AS ownerId, subject_id AS subjectId, kind, payload, refusal
     FROM upload_items WHERE owner_id = ? ${subjectCondition} ORDER BY id`,
    subjectId ? [ownerId, subjectId] : [ownerId],
  );
  return rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload) as unknown,
    refusal: row.refusal === null ? null : parseRefusal(row.refusal),
  }));
}

/** Returns false when the item was already deleted. */
export async function deleteUploadItem(database: SqlExecutor, itemId: number): Promise<boolean> {
  const result = await database.execute("DELETE FROM upload_items WHERE id = ?", [itemId]);
  return result.changedRowCount > 0;
}

export async function updateRefusal(
  database: SqlExecutor,
  itemId: number,
  refusal: ApiError | null,
): Promise<void> {
  await database.execute("UPDATE upload_items SET refusal = ? WHERE id = ?", [
    refusal && serializeRefusal(refusal),
    itemId,
  ]);
}

export function filterItemsByKind<Payload>(
  items: readonly UploadItem[],
  kind: string,
): UploadItem<Payload>[] {
  return items.filter((item): item is UploadItem<Payload> => item.kind === kind);
}
