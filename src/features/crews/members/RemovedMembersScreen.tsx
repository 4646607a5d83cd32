import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { SkeletonList } from "@/components/SkeletonList";
import type { Author } from "@/features/moderation/queries";
import { useFormat } from "@/hooks/useFormat";
import { RiderRow } from "@/features/moderation/RiderRow";

import { useAllowRejoiningMutation } from "../mutations";
import { useRemovalsQuery } from "../queries";

export function RemovedMembersScreen({ crewId }: { crewId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const query = useRemovalsQuery(crewId);
  const { mutateAsync, isPending, variables: pendingId } = useAllowRejoiningMutation(crewId);

  function allowRejoining({ id, nickname }: Author): void {
    mutateAsync(id).then(
      () => showToast(t("crews.removals.allowed", { nickname })),
      (error) => showToast(getErrorMessage(error), "error"),
    );
  }

  return (
    <Screen title={t("crews.removals.title")} scrollable={false}>
      <PagedList
        query={query}
        keyExtractor={({ rider }) => rider.id}
        renderItem={({ rider, removedAt }) => (
          <RiderRow
            rider={rider}
            subtitle={t("crews.removals.since", { date: format.date(removedAt) })}
          >
            <Button
              size="small"
              variant="neutral"
              label={t("crews.removals.allow")}
              accessibilityLabel={t("crews.removals.allowRider", { nickname: rider.nickname })}
              loading={isPending && pendingId === rider.id}
              disabled={!isOnline}
              onPress={() => allowRejoining(rider)}
            />
          </RiderRow>
        )}
        skeleton={<SkeletonList thumbnailSize={40} />}
        errorTitle={t("crews.members.loadFailed")}
        empty={
          <EmptyView
            icon="account-remove-outline"
            title={t("crews.removals.emptyTitle")}
            message={t("crews.removals.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
