import type { SubscribeToLinks } from "@/services/links";

export interface FakeLinks {
  subscribeToLinks: SubscribeToLinks;
  /** Before the app is rendered, `url` becomes its launch link. */
  sendLink(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  let currentListener: ((url: string) => void) | null = null;
  let pendingUrl: string | null = null;

  function sendLink(url: string): void {
    pendingUrl = currentListener ? null : url;
    currentListener?.(url);
  }

  return {
    sendLink,
    subscribeToLinks(listener) {
      currentListener = listener;
      if (pendingUrl) sendLink(pendingUrl);
      return () => (currentListener = null);
    },
  };
}
