import { io } from "socket.io-client";

import type { OpenSocket } from "@/services/socket";

const TIMEOUT_MS = 10_000;

export const openSocket: OpenSocket = (url, accessToken, listener) => {
  const { origin, pathname } = new URL(url);
  const socket = io(origin, {
    // Socket.IO would read the path of `url` as a namespace.
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    // Long polling would need sticky sessions across workers.
    transports: ["websocket"],
    auth: { token: accessToken },
    forceNew: true,
    // The library does not reconnect after the server refuses or ends a connection.
    reconnection: false,
    timeout: TIMEOUT_MS,
  });

  function close(): void {
    socket.off().offAny().disconnect();
  }

  function handleClose(errorCode: string | null): void {
    close();
    listener.onClose(errorCode);
  }

  socket.on("connect", listener.onOpen);
  socket.on("connect_error", ({ data }: Error & { data?: { code: string } }) =>
    handleClose(data?.code ?? null),
  );
  socket.on("disconnect", () => handleClose(null));
  socket.onAny(listener.onEvent);

  return {
    emit: (event, payload) => socket.timeout(TIMEOUT_MS).emitWithAck(event, payload),
    close,
  };
};
