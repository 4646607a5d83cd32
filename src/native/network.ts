import NetInfo from "@react-native-community/netinfo";

import type { Network } from "@/services/network";

export function createNetwork(): Network {
  // NetInfo otherwise polls a Google address. The app checks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request, options) => fetch(request, options),
    // isConnected is null while unknown; a request then finds out.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
