import { createMemoryDatabase, openMemoryConnection } from "@/testing/createMemoryDatabase";

import { createDatabase } from "./createDatabase";
import { readValue, writeValue } from "./keyValues";
import { migrateDatabase } from "./migrateDatabase";

describe("runTransaction", () => {
  it("rolls back when the task rejects", async () => {
    const database = await createMemoryDatabase();

    const result = database.runTransaction(async (transaction) => {
      await writeValue(transaction, "rider", "draft", "text");
      throw new Error("task failed");
    });

    await expect(result).rejects.toThrow("task failed");
    expect(await readValue(database, "rider", "draft")).toBeNull();
  });

  it("keeps a concurrent write out of a transaction that rolls back", async () => {
    const database = await createMemoryDatabase();

    await Promise.allSettled([
      database.runTransaction(() => Promise.reject(new Error("task failed"))),
      writeValue(database, "rider", "draft", "text"),
    ]);

    expect(await readValue(database, "rider", "draft")).toBe("text");
  });
});

describe("migrateDatabase", () => {
  const CREATE_TABLE = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

  it("applies only pending migrations and keeps existing rows", async () => {
    const database = createDatabase(await openMemoryConnection());
    await migrateDatabase(database, [CREATE_TABLE]);

    await migrateDatabase(database, [CREATE_TABLE, "ALTER TABLE notes ADD title TEXT"]);

    expect(await database.selectAll("SELECT * FROM notes")).toEqual([
      { text: "kept", title: null },
    ]);
  });

  it("applies nothing when one migration fails", async () => {
    const database = createDatabase(await openMemoryConnection());

    await expect(migrateDatabase(database, [CREATE_TABLE, "INVALID SQL"])).rejects.toThrow();

    expect(await database.selectAll("SELECT name FROM sqlite_master")).toEqual([]);
  });
});

it("keeps the values of different owners apart", async () => {
  const database = await createMemoryDatabase();

  await writeValue(database, "first", "draft", "text");

  expect(await readValue(database, "second", "draft")).toBeNull();
});
