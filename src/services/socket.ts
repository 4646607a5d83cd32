export interface SocketListener {
  onOpen(): void;
  /** Called at most once. `errorCode` is the server's reason for refusing the handshake. */
  onClose(errorCode: string | null): void;
  onEvent(event: string, payload: unknown): void;
}

/** One Socket.IO connection. It does not reconnect. */
export interface Socket {
  /** Resolves to the acknowledgement. Rejects on a timeout or when the connection closes. */
  emit(event: string, payload: object): Promise<unknown>;
  /** The listener is not called afterwards. */
  close(): void;
}

export type OpenSocket = (url: string, accessToken: string, listener: SocketListener) => Socket;
