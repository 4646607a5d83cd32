import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "@/api/errors";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";

import { useListingQuery } from "./queries";
import type { Listing } from "./types";

interface ListingLoaderProps {
  listingId: string;
  /** Renders the whole screen. */
  children: (listing: Listing) => ReactElement;
}

/** Loads a screen's listing, or shows the loading, failed, offline or not-found screen. */
export function ListingLoader({ listingId, children }: ListingLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useListingQuery(listingId);
  if (query.data && !isNotFoundError(query.error)) return children(query.data);

  return (
    <Screen title={t("market.detail.title")}>
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" count={1} />}
        errorTitle={t("market.detail.loadFailed")}
        notFoundTitle={t("market.detail.notFoundTitle")}
        notFoundMessage={t("market.detail.notFoundMessage")}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
