import { useState } from "react";
import type { RefreshControlProps } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { colors } from "@/theme/tokens";

/** Returns RefreshControl props whose spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    // An offline refetch is paused, and its promise settles only after reconnecting.
    refreshing: isRefreshing && isOnline,
    onRefresh: () => void handleRefresh(),
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.card,
  };
}
