import type { Network } from "@/services/network";

import { createDeviceStore } from "./createDeviceStore";

export const networkStore = createDeviceStore("network", { isOffline: false });

export const network: Network = {
  fetch: (request, options) =>
    networkStore.getState().isOffline
      ? Promise.reject(new TypeError("The preview is offline"))
      : fetch(request, options),
  subscribe(listener) {
    listener(!networkStore.getState().isOffline);
    return networkStore.subscribe(({ isOffline }) => listener(!isOffline));
  },
};
