import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import type { RideDetail } from "@/features/rides/types";

import type { ShareStatus } from "./queries";
import { ShareForm } from "./ShareForm";
import { useShareForm } from "./useShareForm";

interface ShareSheetProps {
  ride: RideDetail;
  status: ShareStatus | undefined;
  onOpenPost: (postId: string) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function ShareSheet({ ride, status, onOpenPost, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useShareForm(ride);
  // Every attempt sends this id, so a retry cannot create a second post.
  const [postId] = useState(randomUUID);
  const { dirtyFields } = form.formState;
  const hasTypedText = Boolean(dirtyFields.title) || Boolean(dirtyFields.body);

  function renderContent(): ReactElement {
    if (ride.isLocal || !ride.isUploadComplete) {
      const localReason = ride.uploadState === "refused" ? "refused" : "waiting";
      return (
        <>
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            title={t("sharing.notUploaded.title")}
            message={t(`sharing.notUploaded.${ride.isLocal ? localReason : "otherPhone"}`)}
          />
          <Button variant="neutral" label={t("sharing.notUploaded.dismiss")} onPress={onClose} />
        </>
      );
    }
    const sharedPostId = status?.postId;
    if (sharedPostId && sharedPostId !== postId && !hasTypedText) {
      return (
        <>
          <Notice
            tone="success"
            title={t("sharing.alreadyShared.title")}
            message={t(`sharing.alreadyShared.${status.showRoute ? "withRoute" : "withoutRoute"}`)}
          />
          <Button
            variant="filled"
            label={t("sharing.viewPost")}
            onPress={() => onOpenPost(sharedPostId)}
          />
        </>
      );
    }
    return <ShareForm ride={ride} form={form} postId={postId} onShared={onClose} />;
  }

  return (
    <Sheet isOpen title={t("sharing.title")} isDirty={hasTypedText} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
