import { calculateRetryDelayMs } from "./retryPolicy";

export interface Clock {
  /** Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

interface Backoff {
  recordFailure(itemId: number): void;
  forgetItem(itemId: number): void;
  getFailureCount(itemId: number): number;
  isDelayed(itemId: number): boolean;
  /** Ends every delay and keeps the failure counts. */
  cancelDelays(): void;
}

/** Held in memory, because a launch retries every item at once. */
export function createBackoff(clock: Clock, random: () => number, onDelayEnd: () => void): Backoff {
  const failureCounts = new Map<number, number>();
  const timerCancellers = new Map<number, () => void>();
  const getFailureCount = (itemId: number): number => failureCounts.get(itemId) ?? 0;

  return {
    recordFailure(itemId) {
      const failureCount = getFailureCount(itemId) + 1;
      failureCounts.set(itemId, failureCount);
      const cancelTimer = clock.startTimer(
        () => {
          timerCancellers.delete(itemId);
          onDelayEnd();
        },
        calculateRetryDelayMs(failureCount, random()),
      );
      timerCancellers.set(itemId, cancelTimer);
    },
    forgetItem: (itemId) => void failureCounts.delete(itemId),
    getFailureCount,
    isDelayed: (itemId) => timerCancellers.has(itemId),
    cancelDelays() {
      timerCancellers.forEach((cancelTimer) => cancelTimer());
      timerCancellers.clear();
    },
  };
}
