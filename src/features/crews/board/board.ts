import type { Message } from "../types";

/** The phone's copy of the end of a crew's board. */
export interface Board {
  /** In `seq` order. */
  messages: readonly Message[];
  /** Every visible message with startSeq < seq <= syncedSeq is present. 0 is the beginning. */
  startSeq: number;
  syncedSeq: number;
}

/** All visible messages with afterSeq < seq <= lastSeq. */
export interface MessageRange {
  messages: readonly Message[];
  afterSeq: number;
  lastSeq: number;
}

export function createBoard({ messages, afterSeq, lastSeq }: MessageRange): Board {
  return { messages, startSeq: afterSeq, syncedSeq: lastSeq };
}

/** Replaces the board's messages within `range`, which also drops those that were hidden. */
export function mergeRange(board: Board, range: MessageRange): Board {
  const { afterSeq, lastSeq } = range;
  const isContiguous = afterSeq <= board.syncedSeq && lastSeq >= board.startSeq;
  return {
    messages: [
      ...board.messages.filter(({ seq }) => seq <= afterSeq),
      ...range.messages,
      ...board.messages.filter(({ seq }) => seq > lastSeq),
    ],
    startSeq: isContiguous ? Math.min(board.startSeq, afterSeq) : board.startSeq,
    syncedSeq: isContiguous ? Math.max(board.syncedSeq, lastSeq) : board.syncedSeq,
  };
}

/** A message that follows a gap is shown, but leaves `syncedSeq` before the gap. */
export function addMessage(board: Board, message: Message): Board {
  if (message.seq <= board.startSeq) return board;
  return mergeRange(board, {
    messages: [message],
    afterSeq: message.seq - 1,
    lastSeq: message.seq,
  });
}

/** Keeps the last `messageCount` messages. */
export function trimBoard(board: Board, messageCount: number): Board {
  const lastDropped = board.messages.at(-messageCount - 1);
  if (!lastDropped) return board;
  return {
    messages: board.messages.slice(-messageCount),
    startSeq: lastDropped.seq,
    syncedSeq: Math.max(board.syncedSeq, lastDropped.seq),
  };
}
