import { onlineManager } from "@tanstack/react-query";

import type { Services } from "@/services/Services";
import type { Socket } from "@/services/socket";

import type { Schemas } from "./client";
import { AccountChangedError, ApiError, NetworkError } from "./errors";
import type { Session } from "./session";

export const SOCKET_REQUEST_TIMEOUT_MS = 15_000;
/** An expired token takes two attempts: the refused one, and one after the refresh. */
const RECONNECT_DELAYS_MS = [100, 100, 1_000, 2_000, 5_000, 15_000];

interface ClientEvents {
  "crew:join": { payload: { crewId: string }; result: { lastSeq: number } };
  "message:send": {
    payload: { id: string; crewId: string; text: string };
    result: Schemas["MessageResponse"];
  };
}

type ServerEvent =
  | { name: "message:new"; payload: Schemas["MessageResponse"] }
  | { name: "crew:changed" | "board:changed"; payload: { crewId: string } };

interface Acknowledgement {
  error?: { status: number; code: string; fields: Record<string, string> };
}

interface SocketSubscriber {
  /** Called for each new connection, and at once if one is open. */
  onOpen(): void;
  onEvent?(event: ServerEvent): void;
  onAccountChange?(): void;
}

export interface SocketClient {
  /** The connection is kept open while it has a subscriber. Returns the unsubscriber. */
  subscribe(subscriber: SocketSubscriber): () => void;
  /**
   * Emits an idempotent event, again after each reconnection, until it is acknowledged. Rejects
   * with ApiError, with AccountChangedError, or with NetworkError after the timeout.
   */
  request<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name]["payload"],
  ): Promise<ClientEvents[Name]["result"]>;
  stop(): void;
}

export function createSocketClient(
  session: Session,
  { apiUrl, openSocket, reportError }: Pick<Services, "apiUrl" | "openSocket" | "reportError">,
): SocketClient {
  const subscribers = new Set<SocketSubscriber>();
  let connection: { socket: Socket; accessToken: string; isOpen: boolean } | null = null;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    connection?.socket.close();
    connection = null;
  }

  function updateConnection(): void {
    const accessToken = session.store.getState().credentials?.accessToken;
    if (!accessToken || subscribers.size === 0 || !onlineManager.isOnline()) {
      closeConnection();
    } else if (!connection) {
      const socket = openSocket(apiUrl, accessToken, {
        onOpen: handleOpen,
        onClose: handleFailure,
        onEvent: (name, payload) =>
          subscribers.forEach((item) => item.onEvent?.({ name, payload } as ServerEvent)),
      });
      connection = { socket, accessToken, isOpen: false };
    }
  }

  function handleOpen(): void {
    if (connection) connection.isOpen = true;
    failureCount = 0;
    // A copy, because a subscriber added meanwhile is notified by `subscribe`.
    [...subscribers].forEach((subscriber) => subscriber.onOpen());
  }

  function handleFailure(errorCode: string | null): void {
    const accessToken = connection?.accessToken;
    closeConnection();
    if (accessToken && errorCode === "unauthenticated") {
      session.refresh(accessToken).then(scheduleReconnection, reportError);
    } else {
      scheduleReconnection();
    }
  }

  function scheduleReconnection(): void {
    const delayMs = RECONNECT_DELAYS_MS[Math.min(failureCount++, RECONNECT_DELAYS_MS.length - 1)];
    clearTimeout(reconnectTimer);
    // The jitter spreads the reconnections after a server restart.
    reconnectTimer = setTimeout(updateConnection, (delayMs ?? 0) * (0.5 + Math.random()));
  }

  function subscribe(subscriber: SocketSubscriber): () => void {
    subscribers.add(subscriber);
    if (connection?.isOpen) subscriber.onOpen();
    else updateConnection();
    return () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) closeConnection();
    };
  }

  /** Resolves to null when the connection failed; it is then replaced. */
  async function emitOnce(name: string, payload: object): Promise<Acknowledgement | null> {
    const usedConnection = connection;
    const result = await usedConnection?.socket.emit(name, payload).catch(() => null);
    const acknowledgement = (result ?? null) as Acknowledgement | null;
    const errorCode = acknowledgement?.error?.code ?? null;
    if (acknowledgement && errorCode !== "unauthenticated") return acknowledgement;
    if (connection === usedConnection) handleFailure(errorCode);
    return null;
  }

  async function request<Result>(name: string, payload: object): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: (() => void) | undefined;
    const { error, ...result } = await new Promise<Acknowledgement>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new NetworkError(`${name} got no acknowledgement`)),
        SOCKET_REQUEST_TIMEOUT_MS,
      );
      unsubscribe = subscribe({
        onOpen: () => void emitOnce(name, payload).then((value) => value && resolve(value)),
        onAccountChange: () => reject(new AccountChangedError(`${name} was abandoned`)),
      });
    }).finally(() => {
      clearTimeout(timer);
      unsubscribe?.();
    });
    if (error) throw new ApiError(error.status, error.code, error.fields);
    return result as Result;
  }

  function abandonAccount(): void {
    closeConnection();
    subscribers.forEach((subscriber) => subscriber.onAccountChange?.());
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromAccount = session.subscribeToAccount(() => {
    abandonAccount();
    updateConnection();
  });

  return {
    subscribe,
    request,
    stop() {
      unsubscribeFromNetwork();
      unsubscribeFromAccount();
      abandonAccount();
      subscribers.clear();
    },
  };
}
