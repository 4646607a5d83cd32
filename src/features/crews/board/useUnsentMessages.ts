import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useCrewChat } from "../CrewChatContext";
import type { Message } from "../types";
import type { UnsentMessage } from "./messageOutbox";

/** The crew's unsent messages, without those that were stored although no acknowledgement came. */
export function useUnsentMessages(
  crewId: string,
  storedMessages: readonly Message[],
): UnsentMessage[] {
  const { outbox } = useCrewChat();
  const messages = useStore(outbox.store, (state) => state.messages);
  const storedIds = useMemo(() => new Set(storedMessages.map(({ id }) => id)), [storedMessages]);

  useEffect(() => {
    messages.filter(({ id }) => storedIds.has(id)).forEach(({ id }) => outbox.discardMessage(id));
  }, [outbox, messages, storedIds]);

  return useMemo(
    () => messages.filter((message) => message.crewId === crewId && !storedIds.has(message.id)),
    [messages, crewId, storedIds],
  );
}
