export type Fetch = (request: Request, options: { signal: AbortSignal }) => Promise<Response>;

export interface Network {
  fetch: Fetch;
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
