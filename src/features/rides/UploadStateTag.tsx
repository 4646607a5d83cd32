import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/Tag";
import { useIsSubjectUploading } from "@/features/uploads/UploadQueueContext";

import type { Ride } from "./types";

const TONES = {
  uploaded: "success",
  uploading: "accent",
  waiting: "warning",
  refused: "danger",
} as const;

export function UploadStateTag({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const state = useIsSubjectUploading(ride.id) ? "uploading" : ride.uploadState;
  return <Tag label={t(`uploads.${state}`)} tone={TONES[state]} />;
}
