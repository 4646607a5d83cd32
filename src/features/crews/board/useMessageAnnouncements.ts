import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AccessibilityInfo } from "react-native";

import { useAccountId } from "@/api/ApiContext";

import { useCrewChat } from "../CrewChatContext";

/** Has the screen reader speak the messages that other members send while the board is focused. */
export function useMessageAnnouncements(crewId: string): void {
  const { socket } = useCrewChat();
  const accountId = useAccountId();

  useFocusEffect(
    useCallback(
      () =>
        socket.subscribe({
          onOpen: () => undefined,
          onEvent({ name, payload }) {
            if (name !== "message:new" || payload.crewId !== crewId) return;
            const { author, text, notice } = payload;
            if (!author || notice || payload.authorId === accountId) return;
            AccessibilityInfo.announceForAccessibility(`${author.nickname}: ${text}`);
          },
        }),
      [socket, crewId, accountId],
    ),
  );
}
