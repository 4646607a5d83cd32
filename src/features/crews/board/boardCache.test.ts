import { createMessage, FakeCrewServer, TEST_CREW } from "@/testing/FakeCrewServer";
import { startTestApp } from "@/testing/render";

import { crewKeys } from "../crewKeys";
import { addMessage, trimBoard, type Board } from "./board";
import { synchronizeBoard } from "./boardCache";
import { MAX_CATCH_UP_COUNT } from "./fetchMessages";

const listSeqs = (board: Board) => board.messages.map(({ seq }) => seq);
const createSeqs = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const createSyncedBoard = (count: number): Board => ({
  messages: createSeqs(count).map((seq) => createMessage(seq)),
  startSeq: 0,
  syncedSeq: count,
});

async function synchronizeWithServer(board: Board, storedCount: number) {
  const server = await FakeCrewServer.create();
  createSeqs(storedCount).forEach(() => server.storeMessage());
  const { queryClient, connection } = (await startTestApp(server)).runtime;
  queryClient.setQueryData(crewKeys.board(TEST_CREW.id), board);
  return synchronizeBoard(connection.api, queryClient, TEST_CREW.id, "syncedSeq");
}

it("orders late and repeated deliveries by seq", () => {
  const board = [3, 2, 3, 2]
    .map((seq) => createMessage(seq))
    .reduce(addMessage, createSyncedBoard(1));

  expect(listSeqs(board)).toEqual([1, 2, 3]);
});

it("keeps syncedSeq before a gap", () => {
  expect(addMessage(createSyncedBoard(1), createMessage(3)).syncedSeq).toBe(1);
});

it("starts a trimmed board after the last dropped message", () => {
  const board = trimBoard(createSyncedBoard(5), 2);

  expect([listSeqs(board), board.startSeq]).toEqual([[4, 5], 3]);
});

it("catches up over several pages", async () => {
  expect(listSeqs(await synchronizeWithServer(createSyncedBoard(1), 250))).toEqual(createSeqs(250));
});

it("restarts from the newest page when too far behind", async () => {
  const storedCount = MAX_CATCH_UP_COUNT + 10;

  const board = await synchronizeWithServer(createSyncedBoard(1), storedCount);

  expect(listSeqs(board)).toEqual(createSeqs(storedCount).slice(-50));
  expect(board.startSeq).toBe(storedCount - 50);
});
