export type SqlValue = string | number | null | Uint8Array;

export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  execute(sql: string, parameters?: SqlValue[]): Promise<{ changedRowCount: number }>;
  selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  selectFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

/** The phone's SQLite database. Calls run one at a time, in the order they were made. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use only
   * `transaction`: a call on the database itself waits for the transaction and deadlocks.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
