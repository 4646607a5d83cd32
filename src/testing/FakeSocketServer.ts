import { ApiError } from "@/api/errors";
import type { OpenSocket, SocketListener } from "@/services/socket";

/** Throw an ApiError to refuse the event, and anything else to lose the acknowledgement. */
type EventHandler = (payload: never) => unknown;

/** An in-memory emitter in place of the Socket.IO server. */
export class FakeSocketServer {
  isReachable = true;
  readonly expiredTokens = new Set<string>();
  /** The access token of each open connection. */
  readonly connections = new Map<SocketListener, string>();
  private readonly handlers = new Map<string, EventHandler>();

  handle(event: string, handler: EventHandler): void {
    this.handlers.set(event, handler);
  }

  broadcast(event: string, payload: unknown): void {
    this.connections.forEach((_, listener) => listener.onEvent(event, payload));
  }

  disconnectAll(): void {
    const listeners = [...this.connections.keys()];
    this.connections.clear();
    listeners.forEach((listener) => listener.onClose(null));
  }

  readonly openSocket: OpenSocket = (_, accessToken, listener) => {
    let isClosed = false;
    void Promise.resolve().then(() => {
      if (isClosed) return;
      if (!this.isReachable) return listener.onClose(null);
      if (this.expiredTokens.has(accessToken)) return listener.onClose("unauthenticated");
      this.connections.set(listener, accessToken);
      listener.onOpen();
    });

    return {
      emit: async (event, payload) => {
        if (!this.connections.has(listener)) throw new Error("The socket is closed");
        try {
          return (await this.handlers.get(event)?.(payload as never)) ?? {};
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          return { error: { status: error.status, code: error.code, fields: error.fields } };
        }
      },
      close: () => {
        isClosed = true;
        this.connections.delete(listener);
      },
    };
  };
}
