import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentScreen } from "@/features/auth/DocumentScreen";

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DocumentScreen
      name="privacy"
      title={t("profile.privacy.title")}
      errorTitle={t("profile.privacy.loadFailed")}
    />
  );
}
