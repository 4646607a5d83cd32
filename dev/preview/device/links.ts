import type { SubscribeToLinks } from "@/services/links";

import { createDeviceStore } from "./createDeviceStore";

/** The link that the app has not received yet. */
export const linkStore = createDeviceStore<{ url: string | null }>("links", { url: null });

export const subscribeToLinks: SubscribeToLinks = (listener) => {
  function deliverLink(): void {
    const { url } = linkStore.getState();
    if (!url) return;
    linkStore.setState({ url: null });
    listener(url);
  }

  deliverLink();
  return linkStore.subscribe(deliverLink);
};
