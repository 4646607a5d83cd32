/**
 * Calls `listener` once for each link that opens the app, starting with the link that arrived while
 * nothing was subscribed, such as the launch link. Returns the unsubscriber.
 */
export type SubscribeToLinks = (listener: (url: string) => void) => () => void;
