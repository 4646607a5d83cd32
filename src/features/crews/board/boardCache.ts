import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";

import { crewKeys } from "../crewKeys";
import { createBoard, mergeRange, type Board } from "./board";
import { fetchMessagesAfter, fetchPageUntil, MAX_CATCH_UP_COUNT } from "./fetchMessages";

export function updateCachedBoard(
  queryClient: QueryClient,
  crewId: string,
  update: (board: Board) => Board,
): void {
  queryClient.setQueryData<Board>(crewKeys.board(crewId), (board) => board && update(board));
}

/**
 * Returns the cached board with everything after its `from` position fetched again: `syncedSeq`
 * fills a gap, and `startSeq` also applies blocks and moderation to the messages already held.
 */
export async function synchronizeBoard(
  api: ApiClient,
  queryClient: QueryClient,
  crewId: string,
  from: "startSeq" | "syncedSeq",
): Promise<Board> {
  const readBoard = (): Board | undefined => queryClient.getQueryData(crewKeys.board(crewId));
  const board = readBoard();
  const range =
    board &&
    (await fetchMessagesAfter(api, crewId, board[from], board.syncedSeq + MAX_CATCH_UP_COUNT));
  // Read again, because messages are delivered during the request.
  if (range) return mergeRange(readBoard() ?? board, range);
  return createBoard(await fetchPageUntil(api, crewId));
}
