import type { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import { ApiError } from "@/api/errors";
import type { Session } from "@/api/session";
import type { SocketClient } from "@/api/socketClient";
import type { Services } from "@/services/Services";
import { deleteValue, readValue, writeValue } from "@/storage/keyValues";

import { addMessage } from "./board";
import { updateCachedBoard } from "./boardCache";

const STORAGE_KEY = "crewOutbox";

export interface UnsentMessage {
  /** Becomes the stored message's id, which makes a retry idempotent. */
  id: string;
  crewId: string;
  text: string;
  /** A key of the `errors` texts. Null while the message is being sent. */
  errorCode: string | null;
}

interface OutboxState {
  messages: readonly UnsentMessage[];
  draftsByCrewId: Readonly<Record<string, string>>;
}

/** Holds what the rider typed and the server has not confirmed, across screens and restarts. */
export interface MessageOutbox {
  store: StoreApi<OutboxState>;
  saveDraft(crewId: string, text: string): void;
  sendMessage(crewId: string, text: string): void;
  retryMessage(message: UnsentMessage): void;
  discardMessage(id: string): void;
}

const EMPTY_STATE: OutboxState = { messages: [], draftsByCrewId: {} };

export async function openMessageOutbox(
  session: Session,
  socket: SocketClient,
  queryClient: QueryClient,
  { database, reportError }: Pick<Services, "database" | "reportError">,
): Promise<MessageOutbox> {
  const initialAccountId = session.getAccountId();
  const stored =
    (initialAccountId && (await readValue<OutboxState>(database, initialAccountId, STORAGE_KEY))) ||
    EMPTY_STATE;
  const store = createStore<OutboxState>(() => ({
    ...stored,
    // A message that was being sent when the app ended waits for the rider: it may be out of date.
    messages: stored.messages.map((item) => ({ ...item, errorCode: item.errorCode ?? "network" })),
  }));

  store.subscribe((state) => {
    const accountId = session.getAccountId();
    if (accountId) writeValue(database, accountId, STORAGE_KEY, state).catch(reportError);
  });
  session.subscribeToAccount((_, previousAccountId) => {
    store.setState(EMPTY_STATE);
    if (previousAccountId) deleteValue(database, previousAccountId, STORAGE_KEY).catch(reportError);
  });

  function discardMessage(id: string): void {
    store.setState(({ messages }) => ({ messages: messages.filter((item) => item.id !== id) }));
  }

  async function deliverMessage({
    id,
    crewId,
    text,
  }: Omit<UnsentMessage, "errorCode">): Promise<void> {
    store.setState(({ messages }) => ({
      messages: [
        ...messages.filter((item) => item.id !== id),
        { id, crewId, text, errorCode: null },
      ],
    }));
    try {
      const message = await socket.request("message:send", { id, crewId, text });
      updateCachedBoard(queryClient, crewId, (board) => addMessage(board, message));
      discardMessage(id);
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : "network";
      store.setState(({ messages }) => ({
        messages: messages.map((item) => (item.id === id ? { ...item, errorCode } : item)),
      }));
    }
  }

  return {
    store,
    saveDraft: (crewId, text) =>
      store.setState(({ draftsByCrewId }) => ({
        draftsByCrewId: { ...draftsByCrewId, [crewId]: text },
      })),
    sendMessage: (crewId, text) => void deliverMessage({ id: randomUUID(), crewId, text }),
    retryMessage: (message) => void deliverMessage(message),
    discardMessage,
  };
}
