import { openSocket as openRealSocket } from "@/native/socket";
import type { OpenSocket } from "@/services/socket";

import { networkStore } from "./network";

/** The real socket, which the preview's offline control cuts and refuses. */
export const openSocket: OpenSocket = (url, accessToken, listener) => {
  if (networkStore.getState().isOffline) {
    const timer = setTimeout(() => listener.onClose(null));
    return {
      emit: () => Promise.reject(new Error("The preview is offline")),
      close: () => clearTimeout(timer),
    };
  }

  const socket = openRealSocket(url, accessToken, { ...listener, onClose: handleClose });
  const unsubscribe = networkStore.subscribe(({ isOffline }) => isOffline && handleClose(null));

  function close(): void {
    unsubscribe();
    socket.close();
  }

  function handleClose(errorCode: string | null): void {
    close();
    listener.onClose(errorCode);
  }

  return { emit: socket.emit, close };
};
