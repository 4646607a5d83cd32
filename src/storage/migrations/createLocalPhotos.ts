export const CREATE_LOCAL_PHOTOS = `
  CREATE TABLE local_photos (
    id TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    -- Before the full size, so that reading it does not traverse the larger BLOB's pages.
    thumbnail_jpeg BLOB NOT NULL,
    full_jpeg BLOB NOT NULL
  );
`;
