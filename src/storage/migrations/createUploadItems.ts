export const CREATE_UPLOAD_ITEMS = `
  CREATE TABLE upload_items (
    -- AUTOINCREMENT never reuses an id, so a late response cannot remove a newer item.
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    subject_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL,
    -- JSON status, code and fields of the response that stopped the item.
    refusal TEXT
  );
  CREATE INDEX upload_items_by_subject ON upload_items (owner_id, subject_id);
`;
