import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "./EmptyView";
import { ErrorView } from "./ErrorView";
import { SkeletonList } from "./SkeletonList";

export interface QueryState extends Pick<
  UseQueryResult<unknown, unknown>,
  "error" | "fetchStatus"
> {
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactNode;
  errorTitle?: string;
}

/** The state of a query that has no data: offline, failed or loading. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
  errorTitle,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.fetchStatus === "paused") {
    return (
      <EmptyView
        tone="warning"
        icon="cloud-off-outline"
        title={t("common.offlineTitle")}
        message={t("common.offlineMessage")}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorView
        error={query.error}
        title={errorTitle}
        isRetrying={query.fetchStatus === "fetching"}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <>{skeleton}</>;
}
