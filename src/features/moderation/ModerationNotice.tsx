import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { Notice } from "@/components/Notice";

import type { ReportReason } from "./queries";

interface ModerationNoticeProps {
  content: { moderationState: Schemas["ModerationState"]; moderationReason: ReportReason | null };
}

/** Tells the author why others cannot see their content. Renders nothing for visible content. */
export function ModerationNotice({ content }: ModerationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { moderationState: state, moderationReason } = content;
  if (state === "visible") return null;
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      title={t(`moderation.notice.${state}`)}
      message={t(`moderation.notice.${state}Message`, {
        reason: t(`moderation.reasons.${moderationReason ?? "other"}`),
      })}
    />
  );
}
