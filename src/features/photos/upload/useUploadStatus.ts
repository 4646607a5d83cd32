import { useIsOnline } from "@/api/connectivity";
import type { UploadItem } from "@/features/uploads/uploadItems";
import { useUploadProgress } from "@/features/uploads/UploadQueueContext";

export type UploadStatus = "uploading" | "waiting" | "offline" | "failed";

/** Returns null for a photo that the server has. */
export function useUploadStatus(upload: UploadItem | undefined): UploadStatus | null {
  const isOnline = useIsOnline();
  const isInFlight = useUploadProgress(upload?.id) !== null;
  if (!upload) return null;
  if (upload.refusal) return "failed";
  if (isInFlight) return "uploading";
  return isOnline ? "waiting" : "offline";
}
