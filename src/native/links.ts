import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import type { SubscribeToLinks } from "@/services/links";

export const subscribeToLinks: SubscribeToLinks = (listener) => {
  function deliverLink(url: string): void {
    // getLinkingURL returns the latest link until it is cleared, and getInitialURL never forgets.
    clearInitialURL();
    listener(url);
  }

  const subscription = addEventListener("url", ({ url }) => deliverLink(url));
  const pendingUrl = getLinkingURL();
  if (pendingUrl) deliverLink(pendingUrl);
  return () => subscription.remove();
};
