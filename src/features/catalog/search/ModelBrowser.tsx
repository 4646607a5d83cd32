import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SearchInput } from "@/components/SearchInput";
import { SkeletonList } from "@/components/SkeletonList";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { useModelSearchQuery, type CatalogModel, type ModelSort } from "../queries";
import { FilterChips } from "./FilterChips";
import { buildModelSearch, FILTER_NAMES, isFilterActive, NO_FILTERS } from "./filters";
import { FilterSheet, type FilterSheetScope } from "./FilterSheet";
import { ModelRow } from "./ModelRow";
import { ResultSummary } from "./ResultSummary";

const SEARCH_DELAY_MS = 150;

interface ModelBrowserProps {
  title: string;
  onPressModel: (model: CatalogModel) => void;
  renderActions?: (model: CatalogModel) => ReactNode;
  renderFooter: (searchText: string) => ReactNode;
}

/** The search input, filters and results that Catalogue Search and the picker share. */
export function ModelBrowser({
  title,
  onPressModel,
  renderActions,
  renderFooter,
}: ModelBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<ModelSort>("relevance");
  const [sheetScope, setSheetScope] = useState<FilterSheetScope | null>(null);

  const searchText = useDebouncedValue(text, SEARCH_DELAY_MS);
  const search = { ...buildModelSearch(searchText, filters), sort };
  const query = useModelSearchQuery(search);
  // Offline, the previous search's results would remain as if they answered this one.
  const data = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const count = data?.pages[0]?.totalCount ?? 0;
  const hasFilters = FILTER_NAMES.some((name) => isFilterActive(filters, name));

  function renderEmptyView(): ReactElement {
    const reason = hasFilters ? "filters" : search.q ? "text" : "catalog";
    const actions = {
      filters: { label: t("catalog.filters.clear"), onPress: () => setFilters(NO_FILTERS) },
      text: { label: t("catalog.search.showAll"), onPress: () => setText("") },
      catalog: { label: t("common.retry"), onPress: () => void query.refetch() },
    };
    return (
      <EmptyView
        icon="magnify"
        title={t(`catalog.search.empty.${reason}.title`)}
        message={t(`catalog.search.empty.${reason}.message`)}
        action={actions[reason]}
      />
    );
  }

  return (
    <Screen
      title={title}
      scrollable={false}
      actions={
        <IconButton
          icon="tune-variant"
          label={t("catalog.filters.names.all")}
          selected={hasFilters}
          onPress={() => setSheetScope("all")}
        />
      }
      header={
        <>
          <SearchInput
            placeholder={t("catalog.search.placeholder")}
            value={text}
            onChangeText={setText}
          />
          <FilterChips filters={filters} onChange={setFilters} onEdit={setSheetScope} />
        </>
      }
      footer={renderFooter(text.trim())}
    >
      <PagedList
        query={{ ...query, data }}
        scrollResetKey={JSON.stringify(search)}
        header={
          count > 0 && (
            <ResultSummary
              count={count}
              hasSearchText={Boolean(search.q)}
              sort={sort}
              onChangeSort={setSort}
            />
          )
        }
        keyExtractor={(model) => model.id}
        getItemType={(model) => model.category}
        renderItem={(model) => (
          <ModelRow
            model={model}
            onPress={() => onPressModel(model)}
            actions={renderActions?.(model)}
          />
        )}
        empty={renderEmptyView()}
        skeleton={<SkeletonList count={6} thumbnailSize={60} />}
        errorTitle={t("catalog.search.loadFailed")}
      />
      {sheetScope && (
        <FilterSheet
          scope={sheetScope}
          searchText={searchText}
          filters={filters}
          onApply={(nextFilters) => {
            setFilters(nextFilters);
            setSheetScope(null);
          }}
          onClose={() => setSheetScope(null)}
        />
      )}
    </Screen>
  );
}
