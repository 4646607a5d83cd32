import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";

import { ListingList } from "./ListingList";
import { useOwnListingsQuery } from "./queries";
import { useSellAction } from "./useSellAction";

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnListingsQuery();
  const sellAction = useSellAction();
  return (
    <Screen
      title={t("market.mine.title")}
      scrollable={false}
      actions={<IconButton {...sellAction} />}
    >
      <ListingList
        query={query}
        empty={
          <EmptyView
            icon="tag-outline"
            title={t("market.mine.emptyTitle")}
            message={t("market.mine.emptyMessage")}
            action={{ ...sellAction, variant: "filled" }}
          />
        }
      />
    </Screen>
  );
}
