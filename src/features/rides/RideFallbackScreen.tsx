import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundView } from "@/components/NotFoundView";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonList } from "@/components/SkeletonList";

import type { RideResult } from "./useRide";

/** Stands in for a ride's screen while the ride is loading, unavailable or gone. */
export function RideFallbackScreen({ ride, query }: RideResult): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <SkeletonList shape="card" count={1} />
      <Skeleton height={72} />
      <Skeleton height={112} />
    </>
  );

  return (
    <Screen title={t("rides.detail.title")}>
      {ride === null ? (
        <NotFoundView
          title={t("rides.detail.notFoundTitle")}
          message={t("rides.detail.notFoundMessage")}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={skeleton}
          errorTitle={t("rides.detail.loadFailed")}
        />
      )}
    </Screen>
  );
}
