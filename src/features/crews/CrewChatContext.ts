import type { SocketClient } from "@/api/socketClient";
import { createRequiredContext } from "@/utils/createRequiredContext";

import type { MessageOutbox } from "./board/messageOutbox";

export interface CrewChat {
  socket: SocketClient;
  outbox: MessageOutbox;
}

export const [CrewChatContext, useCrewChat] = createRequiredContext<CrewChat>("CrewChatContext");
