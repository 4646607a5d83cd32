import { ApiError, NetworkError } from "@/api/errors";
import { createFakeClock } from "@/testing/createFakeClock";
import { createMemoryDatabase } from "@/testing/createMemoryDatabase";

import { createUploadQueue } from "./createUploadQueue";
import { calculateRetryDelayMs, MAX_RETRY_DELAY_MS } from "./retryPolicy";
import { enqueueUpload } from "./uploadItems";

const REFUSAL = new ApiError(422, "validation_failed", { title: "too_long" });

async function setUp() {
  const database = await createMemoryDatabase();
  const clock = createFakeClock();
  const errors = new Map<unknown, Error>();
  const send = jest.fn(async (item, _context) => {
    if (errors.has(item.payload)) throw errors.get(item.payload);
  });
  const deleteLocalData = jest.fn();
  const reportError = jest.fn();
  const handlers = [
    { kind: "edit", send, deleteLocalData },
    { kind: "create", send, deleteLocalData, isPrerequisite: true },
    { kind: "state", send, isBestEffort: true },
  ];
  const createQueue = () =>
    createUploadQueue({ database, handlers, reportError, clock, random: () => 1 });
  const queue = createQueue();
  await queue.setOwner("jiho");

  const insertItem = (payload: string, { kind = "edit", subjectId = "ride-1" } = {}) =>
    queue.runTransaction((transaction) =>
      enqueueUpload(transaction, { ownerId: "jiho", subjectId, kind, payload }),
    );
  const sendItem: typeof insertItem = (...parameters) =>
    insertItem(...parameters).then(queue.waitUntilIdle);
  const getSentPayloads = () => send.mock.calls.map(([item]) => item.payload);
  const getItems = () => queue.store.getState().items;
  const sendUntilAborted = () =>
    send.mockImplementationOnce(
      (_, { signal, reportProgress }) =>
        new Promise((_resolve, reject) => {
          reportProgress(0.25);
          signal.addEventListener("abort", () => reject(new Error("Aborted")));
        }),
    );

  return {
    ...{ queue, clock, errors, send, deleteLocalData, reportError, createQueue },
    ...{ insertItem, sendItem, getSentPayloads, getItems, sendUntilAborted },
  };
}

describe("sending", () => {
  it("removes a sent item with its local data", async () => {
    const { sendItem, getItems, deleteLocalData } = await setUp();
    await sendItem("title");
    expect(getItems()).toEqual([]);
    expect(deleteLocalData).toHaveBeenCalledTimes(1);
  });

  it("queues nothing when the caller's transaction rolls back", async () => {
    const { queue, getItems } = await setUp();
    queue.setOnline(false);
    const result = queue.runTransaction(async (transaction) => {
      await enqueueUpload(transaction, {
        ownerId: "jiho",
        subjectId: "a",
        kind: "edit",
        payload: 1,
      });
      throw new Error("SQLITE_FULL");
    });
    await expect(result).rejects.toThrow("SQLITE_FULL");
    await queue.reloadItems();
    expect(getItems()).toEqual([]);
  });

  it("sends the items of a previous launch", async () => {
    const { queue, sendItem, createQueue, getSentPayloads } = await setUp();
    queue.setOnline(false);
    await sendItem("title");
    const relaunchedQueue = createQueue();
    await relaunchedQueue.setOwner("jiho");
    await relaunchedQueue.waitUntilIdle();
    expect(getSentPayloads()).toEqual(["title"]);
  });

  it("publishes the progress of the item in flight", async () => {
    const { queue, insertItem, sendUntilAborted } = await setUp();
    sendUntilAborted();
    await insertItem("photo");
    expect(queue.store.getState().activeUpload).toEqual({ itemId: 1, progress: 0.25 });
  });

  it("leaves best-effort items out of the pending count", async () => {
    const { queue, insertItem } = await setUp();
    queue.setOnline(false);
    await insertItem("paused", { kind: "state" });
    await insertItem("title");
    expect(queue.store.getState().pendingCount).toBe(1);
  });
});

describe("retrying", () => {
  it.each([new NetworkError(), ...[401, 408, 429, 500, 503].map((s) => new ApiError(s, "code"))])(
    "retries after %p",
    async (error) => {
      const { queue, clock, errors, sendItem, getSentPayloads } = await setUp();
      errors.set("title", error);
      await sendItem("title");
      clock.advanceTime(2_000);
      await queue.waitUntilIdle();
      expect(getSentPayloads()).toEqual(["title", "title"]);
    },
  );

  it("does not retry before the delay ends", async () => {
    const { queue, clock, errors, sendItem, send } = await setUp();
    errors.set("title", new NetworkError());
    await sendItem("title");
    clock.advanceTime(1_999);
    await queue.waitUntilIdle();
    expect(send).toHaveBeenCalledTimes(1);
  });

  it("doubles the delay up to the maximum, with jitter", () => {
    expect([1, 2, 3].map((count) => calculateRetryDelayMs(count, 1))).toEqual([2000, 4000, 8000]);
    expect(calculateRetryDelayMs(3, 0)).toBe(4000);
    expect(calculateRetryDelayMs(5000, 1)).toBe(MAX_RETRY_DELAY_MS);
  });

  it("keeps a subject's order while another subject continues", async () => {
    const { errors, sendItem, getSentPayloads } = await setUp();
    errors.set("first", new ApiError(500, "internal"));
    await sendItem("first");
    await sendItem("second");
    await sendItem("other", { subjectId: "ride-2" });
    expect(getSentPayloads()).toEqual(["first", "other"]);
  });

  it("sends the item with the fewest failures first after a reconnect", async () => {
    const { queue, errors, sendItem, getSentPayloads } = await setUp();
    errors.set("large", new NetworkError());
    await sendItem("large");
    queue.setOnline(false);
    await sendItem("small", { subjectId: "ride-2" });
    queue.setOnline(true);
    await queue.waitUntilIdle();
    expect(getSentPayloads()).toEqual(["large", "small", "large"]);
  });

  it("reports an unexpected error and keeps the item", async () => {
    const { errors, sendItem, reportError, getItems } = await setUp();
    errors.set("title", new TypeError("Handler defect"));
    await sendItem("title");
    expect(reportError).toHaveBeenCalledWith(errors.get("title"));
    expect(getItems()).toMatchObject([{ refusal: null }]);
  });
});

describe("a refusal", () => {
  it("stops only its item and keeps the response", async () => {
    const { queue, errors, sendItem, getSentPayloads, getItems } = await setUp();
    errors.set("title", REFUSAL);
    await sendItem("title");
    queue.resumeUploads();
    await sendItem("story");
    expect(getSentPayloads()).toEqual(["title", "story"]);
    expect(getItems().map((item) => item.refusal?.fields)).toEqual([{ title: "too_long" }]);
  });

  it("holds the items that depend on it until the rider retries", async () => {
    const { queue, errors, sendItem, getSentPayloads, getItems } = await setUp();
    errors.set("ride", REFUSAL);
    await sendItem("ride", { kind: "create" });
    await sendItem("title");
    errors.clear();
    await queue.retryItem(getItems()[0]!);
    await queue.waitUntilIdle();
    expect(getSentPayloads()).toEqual(["ride", "ride", "title"]);
  });

  it("is discarded with the items that depend on it", async () => {
    const { queue, errors, sendItem, deleteLocalData, getItems } = await setUp();
    errors.set("ride", REFUSAL);
    await sendItem("ride", { kind: "create" });
    await sendItem("title");
    await queue.discardItem(getItems()[0]!);
    expect(getItems()).toEqual([]);
    expect(deleteLocalData).toHaveBeenCalledTimes(2);
  });

  it("discards a best-effort item", async () => {
    const { errors, sendItem, getItems } = await setUp();
    errors.set("paused", REFUSAL);
    await sendItem("paused", { kind: "state" });
    expect(getItems()).toEqual([]);
  });
});

describe("cancelling", () => {
  it("aborts the request on an account change and hides the item from that account", async () => {
    const { queue, insertItem, send, sendUntilAborted, getItems } = await setUp();
    sendUntilAborted();
    await insertItem("photo");
    await queue.setOwner("minseo");
    await queue.waitUntilIdle();
    expect(send.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
    expect(getItems()).toEqual([]);
  });

  it("sends a cancelled item when its account signs in again", async () => {
    const { queue, insertItem, sendUntilAborted, getSentPayloads } = await setUp();
    sendUntilAborted();
    await insertItem("photo");
    await queue.setOwner(null);
    await queue.setOwner("jiho");
    await queue.waitUntilIdle();
    expect(getSentPayloads()).toEqual(["photo", "photo"]);
  });

  it("aborts the request of a discarded item", async () => {
    const { queue, insertItem, send, sendUntilAborted, getItems } = await setUp();
    sendUntilAborted();
    await insertItem("photo");
    await queue.discardItem(getItems()[0]!);
    expect(send.mock.calls[0]![1].signal.aborted).toBe(true);
  });
});
