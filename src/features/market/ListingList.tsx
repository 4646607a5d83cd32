import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PagedList, type PagedQuery } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";

import { ListingCard } from "./ListingCard";
import type { ListingSummary } from "./types";

const SKELETON_PHOTO_SIZE = 104;

interface ListingListProps {
  query: PagedQuery<ListingSummary>;
  empty: ReactNode;
  footer?: ReactNode;
  scrollResetKey?: string;
}

export function ListingList(listProps: ListingListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...listProps}
      keyExtractor={({ id }) => id}
      renderItem={(listing) => <ListingCard listing={listing} />}
      skeleton={<SkeletonList count={5} thumbnailSize={SKELETON_PHOTO_SIZE} />}
      errorTitle={t("market.loadFailed")}
    />
  );
}
