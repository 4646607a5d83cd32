import { useIsAppActive } from "./useIsAppActive";

/** The time of this render. The caller renders again when the app returns from the background. */
export function useNow(): Date {
  useIsAppActive();
  return new Date();
}
