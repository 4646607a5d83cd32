import type { UploadItem } from "@/features/uploads/uploadItems";
import { useUploadQueue } from "@/features/uploads/UploadQueueContext";

import { usePhotoTask } from "../usePhotoTask";

/** Returns a function that sends refused and delayed items now. */
export function useRetryUploads(): (uploads: readonly UploadItem[]) => void {
  const queue = useUploadQueue();
  const runTask = usePhotoTask();

  return (uploads) =>
    void runTask(async () => {
      for (const upload of uploads) await queue.retryItem(upload);
      queue.resumeUploads();
    });
}
