import { useEffect, useState } from "react";

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down from mounting. It reads the clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [currentTimeMs, setCurrentTimeMs] = useState(startTimeMs);
  const elapsedSeconds = Math.round(Math.max(0, currentTimeMs - startTimeMs) / SECOND_MS);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTimeMs(Date.now()) };
}
