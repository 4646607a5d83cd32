import { useStore } from "zustand";

import { createRequiredContext } from "@/utils/createRequiredContext";

import type { UploadItem } from "./uploadItems";
import type { UploadQueue } from "./UploadQueue";

export const [UploadQueueContext, useUploadQueue] =
  createRequiredContext<UploadQueue>("UploadQueueContext");

/** The signed-in account's items, oldest first. */
export function useUploadItems(): readonly UploadItem[] {
  return useStore(useUploadQueue().store, (state) => state.items);
}

export function usePendingUploadCount(): number {
  return useStore(useUploadQueue().store, (state) => state.pendingCount);
}

/** The fraction of the item that has been sent, or null while it is not in flight. */
export function useUploadProgress(itemId: number | undefined): number | null {
  return useStore(useUploadQueue().store, ({ activeUpload }) =>
    activeUpload && activeUpload.itemId === itemId ? activeUpload.progress : null,
  );
}

export function useIsSubjectUploading(subjectId: string): boolean {
  return useStore(useUploadQueue().store, ({ items, activeUpload }) =>
    items.some((item) => item.id === activeUpload?.itemId && item.subjectId === subjectId),
  );
}
