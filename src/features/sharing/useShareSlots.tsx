import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Tag } from "@/components/Tag";
import { useWithdrawRouteItem } from "@/features/community/ride/useWithdrawRouteItem";
import type { RideDetailSlots } from "@/features/rides/detail/RideDetailScreen";
import { useRide } from "@/features/rides/useRide";

import { useShareStatusQuery, type ShareStatus } from "./queries";
import { ShareSheet } from "./ShareSheet";

type ShareSlots = Pick<
  RideDetailSlots,
  "actions" | "footer" | "menuItems" | "visibilityTag" | "deletionNote"
>;

/** What sharing adds to a ride's detail screen. */
export function useShareSlots(rideId: string): ShareSlots {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ride } = useRide(rideId);
  const { data: status, refetch } = useShareStatusQuery(rideId, ride?.isLocal ?? false);
  const createWithdrawItem = useWithdrawRouteItem(() => void refetch());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const postId = status?.postId ?? null;

  const openSheet = (): void => setIsSheetOpen(true);

  function openPost(id: string): void {
    setIsSheetOpen(false);
    navigation.navigate("PostDetail", { postId: id });
  }

  return {
    visibilityTag: status && <VisibilityTag status={status} />,
    deletionNote: postId ? t("sharing.deletionNote") : undefined,
    menuItems: postId && status?.showRoute ? [createWithdrawItem(postId)] : [],
    actions: (
      <>
        <IconButton icon="export-variant" label={t("sharing.title")} onPress={openSheet} />
        {ride && isSheetOpen && (
          <ShareSheet
            ride={ride}
            status={status}
            onOpenPost={openPost}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    ),
    footer: postId ? (
      <Button icon="forum-outline" label={t("sharing.viewPost")} onPress={() => openPost(postId)} />
    ) : (
      <Button icon="share-outline" label={t("sharing.open")} onPress={openSheet} />
    ),
  };
}

function VisibilityTag({ status }: { status: ShareStatus }): ReactElement {
  const { t } = useTranslation();
  if (status.postId === null) return <Tag icon="lock-outline" label={t("sharing.private")} />;
  const label = t(status.showRoute ? "sharing.sharedWithRoute" : "sharing.shared");
  return <Tag tone="accent" icon="earth" label={label} />;
}
