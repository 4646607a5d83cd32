import { createStore, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

declare global {
  interface Window {
    /** Every device store by name, for the end-to-end tests. */
    deviceStores?: Record<string, Pick<StoreApi<object>, "getState" | "setState">>;
  }
}

/**
 * Holds the state of one fake device part. It is kept in localStorage, so it outlives an app
 * restart as a phone's state would, and the workbench and the phone frame share it.
 */
export function createDeviceStore<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  const storageKey = `device.${name}`;
  const store = createStore<State>()(persist(() => initialState, { name: storageKey }));
  window.addEventListener("storage", (event) => {
    if (event.key === storageKey) void store.persist.rehydrate();
  });
  window.deviceStores = { ...window.deviceStores, [name]: store as StoreApi<object> };
  return store;
}
