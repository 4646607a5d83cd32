import type { StoreApi } from "zustand";

import type { SqlExecutor } from "@/services/database";

import type { UploadItem } from "./uploadItems";

export interface UploadQueueState {
  ownerId: string | null;
  /** The signed-in account's items, oldest first. */
  items: readonly UploadItem[];
  /** The items that the server has yet to accept, refused ones included and best-effort ones not. */
  pendingCount: number;
  /** The item in flight, with the fraction that has been sent. */
  activeUpload: { itemId: number; progress: number } | null;
}

/** Sends one item at a time, and only those of the signed-in account. */
export interface UploadQueue {
  store: StoreApi<UploadQueueState>;
  /** Cancels the request in flight. Its item stays queued for its own account. */
  setOwner(ownerId: string | null): Promise<void>;
  /** Nothing is sent while offline. Going online ends every backoff delay. */
  setOnline(isOnline: boolean): void;
  /** Ends every backoff delay. Refused items stay stopped. */
  resumeUploads(): void;
  /** A database transaction that enqueues or removes items. The store has them when it resolves. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Picks up the items that another transaction changed, and cancels a removed item's request. */
  reloadItems(subjectId?: string): Promise<void>;
  /** Sends a refused item again. */
  retryItem(item: UploadItem): Promise<void>;
  /** Removes an item with its local data, and the items that depend on it. */
  discardItem(item: UploadItem): Promise<void>;
  /** Removes every item of a subject with its local data, inside the caller's transaction. */
  discardSubject(transaction: SqlExecutor, ownerId: string, subjectId: string): Promise<void>;
  /** Resolves when no item is in flight or due. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}
