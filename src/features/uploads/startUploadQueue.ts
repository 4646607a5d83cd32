import { focusManager, onlineManager } from "@tanstack/react-query";

import type { Session } from "@/api/session";

import { createUploadQueue, type UploadQueueOptions } from "./createUploadQueue";
import type { UploadQueue } from "./UploadQueue";

/** Creates a queue that follows the session, and retries on reconnect, foreground and sign-in. */
export async function startUploadQueue(
  session: Session,
  options: UploadQueueOptions,
): Promise<UploadQueue> {
  const queue = createUploadQueue(options);
  const unsubscribers = [
    session.subscribeToAccount((accountId) => {
      queue.setOwner(accountId).catch(options.reportError);
    }),
    onlineManager.subscribe(queue.setOnline),
    focusManager.subscribe((isFocused) => {
      if (isFocused) queue.resumeUploads();
    }),
  ];
  queue.setOnline(onlineManager.isOnline());
  await queue.setOwner(session.getAccountId());

  return {
    ...queue,
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queue.stop();
    },
  };
}
