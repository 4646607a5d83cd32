import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { useIsOnline } from "@/api/connectivity";
import { Card } from "@/components/Card";
import { OverflowMenu } from "@/components/OverflowMenu";
import { PagedList } from "@/components/PagedList";
import { SectionHeading } from "@/components/SectionHeading";
import { SkeletonList } from "@/components/SkeletonList";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { toSinglePageQuery } from "@/components/toSinglePageQuery";
import type { Author } from "@/features/moderation/queries";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useFormat } from "@/hooks/useFormat";
import { RiderRow } from "@/features/moderation/RiderRow";

import { useRemoveMemberMutation, useTransferLeadershipMutation } from "../mutations";
import { useMembersQuery } from "../queries";
import type { Crew } from "../types";

export function MembersTab({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accountId = useAccountId();
  const query = useMembersQuery(crew.id);

  return (
    <PagedList
      query={toSinglePageQuery(query)}
      keyExtractor={({ rider }) => rider.id}
      header={
        <>
          {crew.description !== "" && (
            <Card>
              <Text selectable>{crew.description}</Text>
            </Card>
          )}
          <SectionHeading title={t("crews.memberCount", { count: crew.memberCount })} />
        </>
      }
      renderItem={({ rider, role, joinedAt }) => (
        <RiderRow
          rider={rider}
          title={
            rider.id === accountId
              ? t("crews.members.you", { nickname: rider.nickname })
              : undefined
          }
          subtitle={t("crews.members.since", { date: format.date(joinedAt) })}
        >
          {role === "leader" ? (
            <Tag tone="accent" icon="crown-outline" label={t("crews.leader")} />
          ) : (
            // The key closes an open menu when a recycled row receives another member.
            crew.membership === "leader" && (
              <MemberMenu key={rider.id} crewId={crew.id} rider={rider} />
            )
          )}
        </RiderRow>
      )}
      skeleton={<SkeletonList thumbnailSize={40} />}
      errorTitle={t("crews.members.loadFailed")}
      empty={null}
    />
  );
}

function MemberMenu({ crewId, rider }: { crewId: string; rider: Author }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runConfirmedAction = useConfirmedAction();
  const transferLeadership = useTransferLeadershipMutation(crewId);
  const removeMember = useRemoveMemberMutation(crewId);
  const { id, nickname } = rider;

  return (
    <OverflowMenu
      label={t("crews.members.menu", { nickname })}
      title={nickname}
      items={[
        {
          label: t("crews.members.transfer"),
          icon: "crown-outline",
          disabled: !isOnline,
          onPress: () =>
            runConfirmedAction({
              title: t("crews.members.transferTitle", { nickname }),
              message: t("crews.members.transferMessage"),
              confirmLabel: t("crews.members.transfer"),
              run: () => transferLeadership.mutateAsync(id),
              successMessage: t("crews.members.transferred", { nickname }),
            }),
        },
        {
          label: t("crews.members.remove"),
          icon: "account-remove-outline",
          destructive: true,
          disabled: !isOnline,
          onPress: () =>
            runConfirmedAction({
              title: t("crews.members.removeTitle", { nickname }),
              message: t("crews.members.removeMessage"),
              confirmLabel: t("crews.members.removeConfirm"),
              destructive: true,
              run: () => removeMember.mutateAsync(id),
              successMessage: t("crews.members.removed", { nickname }),
            }),
        },
      ]}
    />
  );
}
