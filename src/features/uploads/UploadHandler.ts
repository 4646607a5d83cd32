import type { ApiError } from "@/api/errors";
import type { SqlExecutor } from "@/services/database";

import type { UploadItem } from "./uploadItems";

export interface SendContext {
  /** Aborts when the account changes or the item is discarded. Pass it to every request. */
  signal: AbortSignal;
  /** Publishes the fraction sent, from 0 to 1. */
  reportProgress(progress: number): void;
}

/** Sends the items of one kind. */
export interface UploadHandler<Payload = unknown> {
  kind: string;
  /** The subject's later items need this one: they wait while it is refused, and are discarded with it. */
  isPrerequisite?: boolean;
  /** The item is not counted as pending, and a refusal discards it. */
  isBestEffort?: boolean;
  /** Selects the 4xx responses that are retried with backoff, because their cause can end. */
  isTemporaryError?(error: ApiError): boolean;
  /**
   * Must be idempotent, because it runs again after a lost response or a killed app. The item stays
   * in the store until this resolves: write the response to the query cache first, so that no screen
   * shows the previous value in between.
   */
  send(item: UploadItem<Payload>, context: SendContext): Promise<void>;
  /** Runs in the transaction that removes the item, whether it was sent or discarded. */
  deleteLocalData?(transaction: SqlExecutor, item: UploadItem<Payload>): Promise<void>;
}
