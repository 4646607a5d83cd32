export const CREATE_KEY_VALUES = `
  CREATE TABLE key_values (
    owner_id TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (owner_id, key)
  );
`;
