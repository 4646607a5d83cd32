import type { Database, SqlExecutor } from "@/services/database";

/**
 * Serializes every call on one SQLite connection, so that a transaction is exclusive: the location
 * task and the UI both write, and neither can join the other's transaction or get SQLITE_BUSY.
 */
export function createDatabase(connection: SqlExecutor): Database {
  let lastCall: Promise<unknown> = Promise.resolve();

  function enqueueCall<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(call);
    lastCall = result.catch(() => undefined);
    return result;
  }

  return {
    executeScript: (sql) => enqueueCall(() => connection.executeScript(sql)),
    execute: (sql, parameters) => enqueueCall(() => connection.execute(sql, parameters)),
    selectAll: (sql, parameters) => enqueueCall(() => connection.selectAll(sql, parameters)),
    selectFirst: (sql, parameters) => enqueueCall(() => connection.selectFirst(sql, parameters)),
    runTransaction: (task) =>
      enqueueCall(async () => {
        await connection.executeScript("BEGIN IMMEDIATE");
        try {
          const result = await task(connection);
          await connection.executeScript("COMMIT");
          return result;
        } catch (error) {
          // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR, and ROLLBACK then fails.
          await connection.executeScript("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
