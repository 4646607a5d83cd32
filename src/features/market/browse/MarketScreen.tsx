import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SearchInput } from "@/components/SearchInput";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { ListingList } from "../ListingList";
import { useListingsQuery } from "../queries";
import { useSellAction } from "../useSellAction";
import { FilterBar } from "./FilterBar";
import { buildListingSearch, DEFAULT_FILTERS, hasAnyFilter } from "./filters";

const SEARCH_DELAY_MS = 300;

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAccountId() !== null;
  const sellAction = useSellAction();
  // Null while the search input is closed.
  const [text, setText] = useState<string | null>(null);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  const search = buildListingSearch(useDebouncedValue(text ?? "", SEARCH_DELAY_MS), filters);
  const query = useListingsQuery(search);
  // Offline, the previous search's results would remain as if they answered this one.
  const data = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  // An empty page with a cursor is a search window without a match. Continuing on scroll would then
  // read every listing in the background.
  const needsManualPaging = query.hasNextPage && data?.pages.at(-1)?.items.length === 0;

  function showAllListings(): void {
    setText(null);
    setFilters({ ...DEFAULT_FILTERS, sort: filters.sort });
  }

  function renderEmptyView(): ReactElement {
    if (needsManualPaging) {
      return (
        <EmptyView
          icon="text-search"
          title={t("market.empty.partialTitle")}
          message={t("market.empty.partialMessage")}
        />
      );
    }
    if (search.q || hasAnyFilter(filters)) {
      return (
        <EmptyView
          icon="magnify"
          title={t("market.empty.noMatchTitle")}
          message={t("market.empty.noMatchMessage")}
          action={{ label: t("market.empty.showAll"), onPress: showAllListings }}
        />
      );
    }
    return (
      <EmptyView
        icon="tag-outline"
        title={t("market.empty.title")}
        message={t("market.empty.message")}
        action={{ ...sellAction, variant: "filled" }}
      />
    );
  }

  return (
    <Screen
      largeTitle
      title={t("market.title")}
      scrollable={false}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t(text === null ? "market.search.open" : "market.search.close")}
            selected={text !== null}
            onPress={() => setText(text === null ? "" : null)}
          />
          {isSignedIn && (
            <IconButton
              icon="tag-multiple-outline"
              label={t("market.mine.title")}
              onPress={() => navigation.navigate("MyListings")}
            />
          )}
          <IconButton {...sellAction} />
        </>
      }
      header={
        <>
          {text !== null && (
            <SearchInput
              autoFocus
              placeholder={t("market.search.placeholder")}
              value={text}
              onChangeText={setText}
            />
          )}
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      }
    >
      <ListingList
        query={{ ...query, data, hasNextPage: query.hasNextPage && !needsManualPaging }}
        scrollResetKey={JSON.stringify(search)}
        empty={renderEmptyView()}
        footer={
          needsManualPaging && (
            <Button label={t("market.searchMore")} onPress={() => void query.fetchNextPage()} />
          )
        }
      />
    </Screen>
  );
}
