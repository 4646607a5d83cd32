import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `message` when it appears or changes. The `alert` role is silent on
 * both platforms, and `aria-live` exists only on Android.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
