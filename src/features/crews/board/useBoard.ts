import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useApi } from "@/api/ApiContext";
import { ApiError } from "@/api/errors";
import { LIMITS } from "@/api/generated/limits";

import { useCrewChat } from "../CrewChatContext";
import { crewKeys } from "../crewKeys";
import { addMessage, mergeRange, trimBoard, type Board } from "./board";
import { synchronizeBoard, updateCachedBoard } from "./boardCache";
import { fetchPageUntil } from "./fetchMessages";

/** Bounds the delay of a message whose broadcast was lost, as while the server's Redis is down. */
const BOARD_POLL_INTERVAL_MS = 15_000;

export interface LiveBoard {
  query: UseQueryResult<Board>;
  olderMessages: { loadPage: () => void; isPending: boolean; isError: boolean };
}

export function useBoard(crewId: string): LiveBoard {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: crewKeys.board(crewId),
    queryFn: () => synchronizeBoard(api, queryClient, crewId, "startSeq"),
    staleTime: 0,
    // Structural sharing compares by index, which a page of older messages shifts.
    structuralSharing: false,
  });
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (lastSeq: number) => fetchPageUntil(api, crewId, lastSeq),
    onSuccess: (range) =>
      updateCachedBoard(queryClient, crewId, (board) =>
        board.startSeq === range.lastSeq ? mergeRange(board, range) : board,
      ),
  });
  useCatchUp(crewId, query, useBoardEvents(crewId));

  useEffect(
    () => () =>
      updateCachedBoard(queryClient, crewId, (board) => trimBoard(board, LIMITS.MESSAGE_PAGE_SIZE)),
    [queryClient, crewId],
  );

  function loadPage(): void {
    if (query.data?.startSeq && !isPending) mutate(query.data.startSeq);
  }

  return { query, olderMessages: { loadPage, isPending, isError } };
}

/** A new object for each report of the server, so that each can start a catch-up. */
interface ReportedPosition {
  lastSeq: number;
}

/** Applies the socket's events to the cache. Returns the highest `seq` that it has reported. */
function useBoardEvents(crewId: string): ReportedPosition {
  const { socket } = useCrewChat();
  const queryClient = useQueryClient();
  const [position, setPosition] = useState({ lastSeq: 0 });

  useEffect(() => {
    function reportSeq(seq: number): void {
      setPosition(({ lastSeq }) => ({ lastSeq: Math.max(lastSeq, seq) }));
    }

    function joinBoard(): void {
      socket.request("crew:join", { crewId }).then(
        ({ lastSeq }) => reportSeq(lastSeq),
        (error) => {
          if (error instanceof ApiError) {
            void queryClient.invalidateQueries({ queryKey: crewKeys.joined });
          }
        },
      );
    }

    function refetchBoard(): void {
      void queryClient.invalidateQueries({ queryKey: crewKeys.board(crewId) });
    }

    let isReconnection = false;
    const timer = setInterval(joinBoard, BOARD_POLL_INTERVAL_MS);
    const unsubscribe = socket.subscribe({
      onOpen() {
        joinBoard();
        // A `board:changed` event may have been missed.
        if (isReconnection) refetchBoard();
        isReconnection = true;
      },
      onEvent(event) {
        if (event.payload.crewId !== crewId) return;
        if (event.name === "message:new") {
          updateCachedBoard(queryClient, crewId, (board) => addMessage(board, event.payload));
          reportSeq(event.payload.seq);
        } else if (event.name === "board:changed") {
          refetchBoard();
        }
      },
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [socket, queryClient, crewId]);

  return position;
}

/** Fetches the messages that the socket missed. A failure is retried at the next report. */
function useCatchUp(
  crewId: string,
  { data: board, isFetching }: UseQueryResult<Board>,
  position: ReportedPosition,
): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const {
    mutate,
    isPending,
    variables: attemptedPosition,
  } = useMutation({
    async mutationFn(_: ReportedPosition) {
      const synchronized = await synchronizeBoard(api, queryClient, crewId, "syncedSeq");
      updateCachedBoard(queryClient, crewId, () => synchronized);
    },
  });
  const isBehind = board !== undefined && board.syncedSeq < position.lastSeq;
  const shouldCatchUp = isBehind && !isFetching && !isPending && attemptedPosition !== position;

  useEffect(() => {
    if (shouldCatchUp) mutate(position);
  }, [shouldCatchUp, mutate, position]);
}
