import { createStore } from "zustand";

import { AccountChangedError, ApiError, NetworkError } from "@/api/errors";
import type { Database, SqlExecutor } from "@/services/database";

import { createBackoff, systemClock, type Clock } from "./backoff";
import { isRefusal } from "./retryPolicy";
import type { UploadHandler } from "./UploadHandler";
import { deleteUploadItem, listUploadItems, updateRefusal, type UploadItem } from "./uploadItems";
import type { UploadQueue, UploadQueueState } from "./UploadQueue";

export interface UploadQueueOptions {
  database: Database;
  handlers: readonly UploadHandler[];
  reportError(error: unknown): void;
  clock?: Clock;
  random?: () => number;
}

function createEmptyState(ownerId: string | null): UploadQueueState {
  return { ownerId, items: [], pendingCount: 0, activeUpload: null };
}

function isRequestError(error: unknown): boolean {
  return [ApiError, NetworkError, AccountChangedError].some((type) => error instanceof type);
}

export function createUploadQueue({
  database,
  handlers,
  reportError,
  clock = systemClock,
  random = Math.random,
}: UploadQueueOptions): UploadQueue {
  const store = createStore(() => createEmptyState(null));
  const backoff = createBackoff(clock, random, startNextAttempt);
  let isOnline = true;
  let attempt: { itemId: number; controller: AbortController; result: Promise<void> } | null = null;

  function findHandler(item: UploadItem): UploadHandler | undefined {
    return handlers.find(({ kind }) => kind === item.kind);
  }

  /** Of each subject's next item, the one with the fewest failures, so that none starves another. */
  function findDueItem(): UploadItem | undefined {
    const blockedSubjectIds = new Set<string>();
    const dueItems: UploadItem[] = [];
    for (const item of store.getState().items) {
      if (blockedSubjectIds.has(item.subjectId)) continue;
      if (item.refusal && !findHandler(item)?.isPrerequisite) continue;
      blockedSubjectIds.add(item.subjectId);
      if (!item.refusal && !backoff.isDelayed(item.id)) dueItems.push(item);
    }
    return dueItems.sort(
      (first, second) => backoff.getFailureCount(first.id) - backoff.getFailureCount(second.id),
    )[0];
  }

  function startNextAttempt(): void {
    const item = isOnline && !attempt ? findDueItem() : undefined;
    if (!item) return;

    const controller = new AbortController();
    // Deferred, so that `attempt` is set before a handler or a store listener can reenter.
    const result = Promise.resolve()
      .then(() => sendItem(item, controller.signal))
      .then(() => reloadItems(item.subjectId))
      .catch((error: unknown) => {
        if (controller.signal.aborted) return;
        if (!isRequestError(error)) reportError(error);
        backoff.recordFailure(item.id);
      })
      .finally(() => {
        attempt = null;
        store.setState({ activeUpload: null });
        startNextAttempt();
      });
    attempt = { itemId: item.id, controller, result };
  }

  /** Resolves when the item has been removed or marked as refused. */
  async function sendItem(item: UploadItem, signal: AbortSignal): Promise<void> {
    const handler = findHandler(item);
    if (!handler) throw new Error(`No upload handler is registered for kind "${item.kind}"`);

    function reportProgress(progress: number): void {
      if (!signal.aborted) store.setState({ activeUpload: { itemId: item.id, progress } });
    }

    try {
      reportProgress(0);
      await handler.send(item, { signal, reportProgress });
    } catch (error) {
      if (!isRefusal(error) || handler.isTemporaryError?.(error)) throw error;
      if (!handler.isBestEffort) return updateRefusal(database, item.id, error);
    }
    await database.runTransaction((transaction) => removeItem(transaction, item));
    backoff.forgetItem(item.id);
  }

  async function removeItem(transaction: SqlExecutor, item: UploadItem): Promise<void> {
    const wasQueued = await deleteUploadItem(transaction, item.id);
    if (wasQueued) await findHandler(item)?.deleteLocalData?.(transaction, item);
  }

  async function discardSubject(
    transaction: SqlExecutor,
    ownerId: string,
    subjectId: string,
  ): Promise<void> {
    for (const item of await listUploadItems(transaction, ownerId, subjectId)) {
      await removeItem(transaction, item);
    }
  }

  async function reloadItems(subjectId?: string): Promise<void> {
    const { ownerId } = store.getState();
    if (ownerId === null) return;
    const loadedItems = await listUploadItems(database, ownerId, subjectId);
    if (store.getState().ownerId !== ownerId) return;

    const otherItems = subjectId
      ? store.getState().items.filter((item) => item.subjectId !== subjectId)
      : [];
    const items = [...otherItems, ...loadedItems].sort((first, second) => first.id - second.id);
    const pendingCount = items.filter((item) => !findHandler(item)?.isBestEffort).length;
    store.setState({ items, pendingCount });
    if (!items.some(({ id }) => id === attempt?.itemId)) attempt?.controller.abort();
    startNextAttempt();
  }

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const result = await database.runTransaction(task);
    await reloadItems();
    return result;
  }

  function resetState(ownerId: string | null): void {
    attempt?.controller.abort();
    backoff.cancelDelays();
    store.setState(createEmptyState(ownerId));
  }

  function resumeUploads(): void {
    backoff.cancelDelays();
    startNextAttempt();
  }

  return {
    store,
    setOwner(ownerId) {
      resetState(ownerId);
      return reloadItems();
    },
    setOnline(value) {
      isOnline = value;
      if (isOnline) resumeUploads();
    },
    resumeUploads,
    runTransaction,
    reloadItems,
    retryItem: (item) => runTransaction((transaction) => updateRefusal(transaction, item.id, null)),
    discardItem: (item) =>
      runTransaction((transaction) =>
        findHandler(item)?.isPrerequisite
          ? discardSubject(transaction, item.ownerId, item.subjectId)
          : removeItem(transaction, item),
      ),
    discardSubject,
    async waitUntilIdle() {
      while (attempt) await attempt.result;
    },
    stop: () => resetState(null),
  };
}
