import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useCrewChat } from "./CrewChatContext";
import { crewKeys } from "./crewKeys";

/** Keeps crews, members and schedules current while the screen is focused. */
export function useCrewEvents(crewIds: readonly string[], { tracksUnread = false } = {}): void {
  const { socket } = useCrewChat();
  const queryClient = useQueryClient();
  const serializedIds = JSON.stringify([...crewIds].sort());

  useFocusEffect(
    useCallback(() => {
      const ids = JSON.parse(serializedIds) as string[];
      if (ids.length === 0) return;

      function refetchCrews(): void {
        void queryClient.invalidateQueries({ queryKey: crewKeys.joined });
      }

      return socket.subscribe({
        // The refetch covers what changed before the joins, and explains a refused one.
        onOpen: () =>
          void Promise.allSettled(
            ids.map((crewId) => socket.request("crew:join", { crewId })),
          ).then(refetchCrews),
        onEvent({ name }) {
          if (name === "crew:changed") refetchCrews();
          else if (tracksUnread) {
            void queryClient.invalidateQueries(
              { queryKey: crewKeys.mine },
              { cancelRefetch: false },
            );
          }
        },
      });
    }, [socket, queryClient, serializedIds, tracksUnread]),
  );
}
