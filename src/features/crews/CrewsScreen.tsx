import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { useErrorMessage } from "@/api/useErrorMessage";
import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { SkeletonList } from "@/components/SkeletonList";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { CrewCard, MyCrewCard } from "./CrewCard";
import { CrewFilterBar } from "./CrewFilterBar";
import { hasActiveFilter, useCrewSearchQuery, useMyCrewsQuery, type CrewFilters } from "./queries";
import { useCrewEvents } from "./useCrewEvents";

const NO_FILTERS: CrewFilters = { q: "", region: null, style: null };

export function CrewsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAccountId() !== null) return <CrewListScreen />;
  return (
    <Screen largeTitle title={t("crews.title")}>
      <EmptyView
        icon="account-group-outline"
        title={t("crews.guest.title")}
        message={t("crews.guest.message")}
        action={{
          label: t("crews.guest.signIn"),
          variant: "filled",
          onPress: () => navigation.navigate("SignIn"),
        }}
      />
    </Screen>
  );
}

function CrewListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedFilters = { ...filters, q: useDebouncedValue(filters.q.trim()) };
  const isSearching = hasActiveFilter(appliedFilters);
  const searchQuery = useCrewSearchQuery(appliedFilters);
  const myCrewsQuery = useMyCrewsQuery();
  const myCrews = myCrewsQuery.data ?? [];
  const foundCrews = searchQuery.data?.pages.flatMap(({ items }) => items) ?? [];
  const myCrewIds = myCrews.map(({ id }) => id);
  useCrewEvents(myCrewIds, { tracksUnread: true });

  const createCrew = (): void => navigation.navigate("CrewForm", {});

  function renderHeader(): ReactElement {
    if (isSearching) return <SectionHeading title={t("crews.results")} />;
    return (
      <>
        {myCrewsQuery.isLoadingError && searchQuery.data && (
          <Notice
            tone="danger"
            title={t("crews.mine")}
            message={getErrorMessage(myCrewsQuery.error)}
            action={{ label: t("common.retry"), onPress: () => void myCrewsQuery.refetch() }}
          />
        )}
        {myCrews.length > 0 && <SectionHeading title={t("crews.mine")} />}
        {myCrews.map((crew) => (
          <MyCrewCard key={crew.id} crew={crew} />
        ))}
        <SectionHeading title={t("crews.discover")} />
      </>
    );
  }

  return (
    <Screen
      largeTitle
      title={t("crews.title")}
      scrollable={false}
      actions={<IconButton icon="plus" label={t("crews.create")} onPress={createCrew} />}
      header={<CrewFilterBar filters={filters} onChange={setFilters} />}
    >
      <PagedList
        query={searchQuery}
        items={isSearching ? foundCrews : foundCrews.filter(({ id }) => !myCrewIds.includes(id))}
        keyExtractor={({ id }) => id}
        renderItem={(crew) => <CrewCard crew={crew} />}
        header={renderHeader()}
        onRefresh={() => Promise.all([myCrewsQuery.refetch(), searchQuery.refetch()])}
        skeleton={<SkeletonList thumbnailSize={48} />}
        errorTitle={t("crews.loadFailed")}
        empty={
          isSearching ? (
            <EmptyView
              icon="magnify"
              title={t("crews.noMatch.title")}
              message={t("crews.noMatch.message")}
              action={{ label: t("crews.noMatch.clear"), onPress: () => setFilters(NO_FILTERS) }}
            />
          ) : (
            <EmptyView
              icon="account-group-outline"
              title={t("crews.empty.title")}
              message={t("crews.empty.message")}
              action={{
                label: t("crews.create"),
                icon: "plus",
                variant: "filled",
                onPress: createCrew,
              }}
            />
          )
        }
      />
    </Screen>
  );
}
