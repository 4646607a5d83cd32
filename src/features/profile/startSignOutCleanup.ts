import { Image } from "expo-image";

import type { Session } from "@/api/session";
import type { Services } from "@/services/Services";

/** Empties the image cache whenever an account leaves the phone. Returns the unsubscriber. */
export function startSignOutCleanup(session: Session, { reportError }: Services): () => void {
  return session.subscribeToAccount((_, previousAccountId) => {
    if (!previousAccountId) return;
    Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(reportError);
  });
}
