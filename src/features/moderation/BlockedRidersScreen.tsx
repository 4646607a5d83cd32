import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";

import { BlockedRiderRow } from "./BlockedRiderRow";
import { useBlocksQuery } from "./queries";

export function BlockedRidersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  return (
    <Screen title={t("moderation.blocked.title")} scrollable={false}>
      <PagedList
        query={query}
        keyExtractor={({ rider }) => rider.id}
        renderItem={(block) => <BlockedRiderRow block={block} />}
        skeleton={<SkeletonList thumbnailSize={40} />}
        errorTitle={t("moderation.blocked.loadFailed")}
        empty={
          <EmptyView
            icon="account-cancel-outline"
            title={t("moderation.blocked.emptyTitle")}
            message={t("moderation.blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
