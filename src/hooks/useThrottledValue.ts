import { useEffect, useEffectEvent, useState } from "react";

/** Follows `value` at most once per `intervalMs`, also while it keeps changing, as in a drag. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const copyLatestValue = useEffectEvent(() => setThrottledValue(value));
  const isStale = value !== throttledValue;

  useEffect(() => {
    if (!isStale) return;
    const timer = setInterval(() => copyLatestValue(), intervalMs);
    return () => clearInterval(timer);
  }, [isStale, intervalMs]);
  return throttledValue;
}
