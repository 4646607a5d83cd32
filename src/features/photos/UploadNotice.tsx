import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Notice } from "@/components/Notice";
import { useUploadQueue } from "@/features/uploads/UploadQueueContext";

import type { PhotoEntry } from "./types";
import { useRetryUploads } from "./upload/useRetryUploads";

/** Says why photos are not on the server yet, and offers a retry where one can help. */
export function UploadNotice({ entries }: { entries: readonly PhotoEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isQueueBusy = useStore(useUploadQueue().store, (state) => state.activeUpload !== null);
  const getErrorMessage = useErrorMessage();
  const retryUploads = useRetryUploads();

  const uploads = entries.flatMap(({ upload }) => upload ?? []);
  const refusedUploads = uploads.filter(({ refusal }) => refusal);
  const count = uploads.length;
  const retryAction = { label: t("common.retry"), onPress: () => retryUploads(uploads) };

  if (count === 0) return null;
  if (refusedUploads.length > 0) {
    return (
      <Notice
        tone="danger"
        title={t("photos.notice.failed", { count: refusedUploads.length })}
        message={getErrorMessage(refusedUploads[0]?.refusal)}
        action={retryAction}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice plain icon="cloud-off-outline" message={t("photos.notice.offline", { count })} />
    );
  }
  if (isQueueBusy) {
    const message = t("photos.notice.uploading", { count });
    return <Notice plain icon="cloud-upload-outline" message={message} />;
  }
  const message = t("photos.notice.waiting", { count });
  return <Notice plain icon="clock-outline" message={message} action={retryAction} />;
}
