import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentScreen } from "./DocumentScreen";

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DocumentScreen name="terms" title={t("auth.terms")} errorTitle={t("auth.termsLoadFailed")} />
  );
}
