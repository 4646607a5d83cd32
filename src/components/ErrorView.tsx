import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/api/useErrorMessage";

import { EmptyView } from "./EmptyView";

interface ErrorViewProps {
  error: unknown;
  /** Names what failed, such as "Couldn't load the market". */
  title?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorView({ error, title, onRetry, isRetrying }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyView
      tone="danger"
      icon="alert-circle-outline"
      title={title ?? t("common.loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry, loading: isRetrying }}
    />
  );
}
