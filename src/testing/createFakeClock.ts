import type { Clock } from "@/features/uploads/backoff";

interface FakeClock extends Clock {
  /** Runs the timers that are due within `durationMs`. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  const timers = new Set<{ callback: () => void; dueAtMs: number }>();
  let nowMs = 0;

  return {
    startTimer(callback, delayMs) {
      const timer = { callback, dueAtMs: nowMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= nowMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
