import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import type { Network } from "@/services/network";

import { createTransport, type SendRequest } from "./transport";

export const HEALTH_CHECK_DELAYS_MS = [1_000, 2_000, 5_000, 15_000] as const;

interface Connectivity {
  sendRequest: SendRequest;
  stop(): void;
}

/**
 * Keeps TanStack Query's `onlineManager` true only while the phone has a connection and the server
 * answers. After a request gets no response, it polls /health until one does.
 */
export function startConnectivity(network: Network, apiUrl: string): Connectivity {
  const sendRequest = createTransport(network.fetch, handleNetworkError);
  let isConnected = true;
  let failureCount = 0;
  let healthCheckTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelHealthCheck(): void {
    clearTimeout(healthCheckTimer);
    healthCheckTimer = undefined;
  }

  function handleNetworkError(): void {
    onlineManager.setOnline(false);
    if (!isConnected || healthCheckTimer !== undefined) return;
    const delayIndex = Math.min(failureCount++, HEALTH_CHECK_DELAYS_MS.length - 1);
    healthCheckTimer = setTimeout(checkHealth, HEALTH_CHECK_DELAYS_MS[delayIndex]);
  }

  function checkHealth(): void {
    cancelHealthCheck();
    // A failed check schedules the next one through handleNetworkError.
    sendRequest(new Request(`${apiUrl}/health`)).then(resetOnlineState, () => undefined);
  }

  function resetOnlineState(): void {
    cancelHealthCheck();
    failureCount = 0;
    onlineManager.setOnline(isConnected);
  }

  const unsubscribe = network.subscribe((value) => {
    isConnected = value;
    resetOnlineState();
  });

  return {
    sendRequest,
    stop() {
      unsubscribe();
      isConnected = false;
      cancelHealthCheck();
    },
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
