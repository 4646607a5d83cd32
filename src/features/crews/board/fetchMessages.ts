import { readData, type ApiClient, type Schemas } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";

import type { MessageRange } from "./board";

/** A board that is further behind restarts from the newest page, and pages back on scrolling. */
export const MAX_CATCH_UP_COUNT = 300;

function fetchPage(
  api: ApiClient,
  id: string,
  query: { afterSeq?: number; beforeSeq?: number; limit?: number },
): Promise<Schemas["MessagePageResponse"]> {
  return readData(api.GET("/crews/{id}/messages", { params: { path: { id }, query } }));
}

/** Fetches one page that ends at `lastSeq`, or else at the newest message. */
export async function fetchPageUntil(
  api: ApiClient,
  crewId: string,
  lastSeq?: number,
): Promise<MessageRange> {
  const page = await fetchPage(
    api,
    crewId,
    lastSeq === undefined ? {} : { beforeSeq: lastSeq + 1 },
  );
  const [first] = page.items;
  return {
    messages: page.items,
    afterSeq: page.hasMore && first ? first.seq - 1 : 0,
    lastSeq: lastSeq ?? page.lastSeq,
  };
}

/** Fetches everything after `afterSeq`. Returns null when the board has moved past `maxSeq`. */
export async function fetchMessagesAfter(
  api: ApiClient,
  crewId: string,
  afterSeq: number,
  maxSeq: number,
): Promise<MessageRange | null> {
  const messages: Schemas["MessageResponse"][] = [];
  for (;;) {
    const query = { afterSeq: messages.at(-1)?.seq ?? afterSeq, limit: LIMITS.MAX_PAGE_SIZE };
    const { items, hasMore, lastSeq } = await fetchPage(api, crewId, query);
    messages.push(...items);
    if (!hasMore) return { messages, afterSeq, lastSeq };
    if (lastSeq > maxSeq) return null;
  }
}
