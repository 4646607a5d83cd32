import type { Schemas } from "@/api/client";

import { OTHER_ACCOUNT_ID, TEST_USER } from "./accounts";
import { createTestServices, type TestServices } from "./createTestServices";
import type { FakeApi } from "./FakeApi";
import { createFakeApi } from "./render";

type Message = Schemas["MessageResponse"];

export const TEST_CREW: Schemas["MyCrewResponse"] = {
  id: "crew-1",
  name: "Han River Tourers",
  region: "seoul",
  style: "touring",
  description: "Saturday rides.",
  memberCount: 2,
  leaderId: OTHER_ACCOUNT_ID,
  membership: "member",
  unreadCount: 0,
  nextSchedule: null,
};

/** Every message has the same `sentAt`, so only `seq` orders them. */
export function createMessage(seq: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    crewId: TEST_CREW.id,
    seq,
    authorId: OTHER_ACCOUNT_ID,
    author: { id: OTHER_ACCOUNT_ID, nickname: "Seoyeon", avatar: null },
    text: `text ${seq}`,
    notice: null,
    sentAt: "2027-01-10T00:00:00Z",
    moderationState: "visible",
    moderationReason: null,
    ...overrides,
  };
}

/** One crew and its board, over the fake API and the fake emitter of one phone. */
export class FakeCrewServer {
  crew = TEST_CREW;
  messages: Message[] = [];
  private lastSeq = 0;

  static async create(): Promise<FakeCrewServer> {
    const api = createFakeApi();
    return new FakeCrewServer(api, await createTestServices(api));
  }

  private constructor(
    readonly api: FakeApi,
    readonly services: TestServices,
  ) {
    api.handle("get", "/crews/{id}", () => this.crew);
    api.handle("get", "/me/crews", () => ({ items: [this.crew] }));
    api.handle("put", "/crews/{id}/read-position", () => undefined);
    api.handle("get", "/crews/{id}/messages", ({ query }) => this.listMessages(query));
    services.socketServer.handle("crew:join", () => ({ lastSeq: this.lastSeq }));
    services.socketServer.handle("message:send", this.receiveMessage);
  }

  /** Stores a message without broadcasting it. */
  storeMessage(overrides?: Partial<Message>): Message {
    const message = createMessage(++this.lastSeq, overrides);
    this.messages.push(message);
    return message;
  }

  postMessage(): void {
    this.services.socketServer.broadcast("message:new", this.storeMessage());
  }

  readonly receiveMessage = ({ id, text }: { id: string; text: string }): Message =>
    this.messages.find((message) => message.id === id) ??
    this.storeMessage({ id, text, authorId: TEST_USER.id });

  private listMessages(query: URLSearchParams): Schemas["MessagePageResponse"] {
    const limit = Number(query.get("limit") ?? 50);
    const matches = this.messages.filter(
      ({ seq }) =>
        seq > Number(query.get("afterSeq")) && seq < Number(query.get("beforeSeq") ?? Infinity),
    );
    const items = query.has("afterSeq") ? matches.slice(0, limit) : matches.slice(-limit);
    return { items, hasMore: matches.length > limit, lastSeq: this.lastSeq };
  }
}
