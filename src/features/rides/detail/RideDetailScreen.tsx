import { useNavigation } from "@react-navigation/native";
import type { ParseKeys } from "i18next";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { OverflowMenu, type MenuItem } from "@/components/OverflowMenu";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { Skeleton } from "@/components/Skeleton";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import { RideFallbackScreen } from "../RideFallbackScreen";
import type { RideDetail } from "../types";
import { useRide, type RideResult } from "../useRide";
import { useRideCommands } from "../useRideCommands";
import { useRideOverview } from "../useRideOverview";
import { useRideTitle } from "../useRideTitle";
import { MileageCard } from "./MileageCard";
import { RefusalCards } from "./RefusalCards";
import { RideFigures } from "./RideFigures";
import { RideMapPreview } from "./RideMapPreview";
import { RideStory } from "./RideStory";
import { SpeedCard } from "./SpeedCard";
import { useMileageOffer } from "./useMileageOffer";
import { VehicleSheet } from "./VehicleSheet";

/** What other features add. The route fills these, and can read the ride with `useRide`. */
export interface RideDetailSlots {
  /** In the top bar, before the menu. */
  actions?: ReactNode;
  /** In the menu, before Delete. */
  menuItems?: readonly MenuItem[];
  /** Beside the distance: who can see the ride. */
  visibilityTag?: ReactNode;
  /** Added to the question before a deletion. */
  deletionNote?: string;
  /** Under the mileage confirmation. */
  reminder?: ReactNode;
  /** Between the speed chart and the story. */
  photos?: ReactNode;
  footer?: ReactNode;
}

export function RideDetailScreen({
  rideId,
  ...slots
}: RideDetailSlots & { rideId: string }): ReactElement {
  const { ride, query } = useRide(rideId);
  return ride ? (
    <RideContent ride={ride} query={query} {...slots} />
  ) : (
    <RideFallbackScreen ride={ride} query={query} />
  );
}

function getDeletionMessageKey({
  isLocal,
  isMileagePending,
  mileageStatus,
}: RideDetail): ParseKeys {
  if (isLocal && isMileagePending) return "rides.delete.unsentMileageMessage";
  const hasMileage = mileageStatus === "added" || isMileagePending;
  return hasMileage ? "rides.delete.mileageMessage" : "rides.delete.message";
}

interface ContentProps extends RideDetailSlots {
  ride: RideDetail;
  query: RideResult["query"];
}

function RideContent({
  ride,
  query,
  actions,
  menuItems = [],
  visibilityTag,
  deletionNote,
  reminder,
  photos,
  footer,
}: ContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const getTitle = useRideTitle();
  const requestConfirmation = useConfirmation();
  const runCommand = useRideCommands(ride.id);
  const overview = useRideOverview(ride);
  const mileageOffer = useMileageOffer(ride);
  const [isVehicleSheetOpen, setIsVehicleSheetOpen] = useState(false);

  const openEditor = (): void => navigation.navigate("EditRide", { rideId: ride.id });

  async function confirmDeletion(): Promise<void> {
    const message = t(getDeletionMessageKey(ride));
    const isConfirmed = await requestConfirmation({
      title: t("rides.delete.title"),
      message: deletionNote ? `${message} ${deletionNote}` : message,
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the not-found state from showing.
    navigation.goBack();
    if (await runCommand(({ deleteRide }) => deleteRide())) showToast(t("rides.delete.done"));
  }

  function renderSpeedCard(): ReactElement {
    if (overview) return <SpeedCard overview={overview} maxSpeedKmh={ride.maxSpeedKmh} />;
    const skeleton = <Skeleton height={116} />;
    if (ride.isLocal) return skeleton;
    if (query.isPaused) {
      return <Notice plain icon="cloud-off-outline" message={t("rides.detail.partial")} />;
    }
    return (
      <QueryFallback
        query={query}
        skeleton={skeleton}
        errorTitle={t("rides.detail.partialFailed")}
      />
    );
  }

  const mileageItems: MenuItem[] = mileageOffer?.isDeclined
    ? [{ label: t("rides.mileage.confirm"), icon: "counter", onPress: mileageOffer.accept }]
    : [];
  const allMenuItems: MenuItem[] = [
    { label: t("rides.detail.edit"), icon: "pencil-outline", onPress: openEditor },
    {
      label: t("rides.detail.changeVehicle"),
      icon: "motorbike",
      onPress: () => setIsVehicleSheetOpen(true),
    },
    {
      label: t(ride.crop ? "rides.crop.edit" : "rides.crop.title"),
      icon: "content-cut",
      onPress: () => navigation.navigate("CropRide", { rideId: ride.id }),
    },
    ...mileageItems,
    ...menuItems,
    {
      label: t("rides.detail.delete"),
      icon: "trash-can-outline",
      destructive: true,
      onPress: () => void confirmDeletion(),
    },
  ];

  return (
    <Screen
      title={getTitle(ride)}
      subtitle={format.date(ride.startedAt)}
      actions={
        <>
          {actions}
          <OverflowMenu title={getTitle(ride)} items={allMenuItems} />
        </>
      }
      footer={footer}
      padded={false}
      onRefresh={ride.isLocal ? undefined : () => query.refetch()}
    >
      <RideMapPreview ride={ride} />
      <View style={styles.content}>
        <RideFigures ride={ride} visibilityTag={visibilityTag} />
        <RefusalCards rideId={ride.id} />
        <MileageCard ride={ride} offer={mileageOffer} />
        {reminder}
        {renderSpeedCard()}
        {photos}
        {ride.story !== undefined && <RideStory story={ride.story} onEdit={openEditor} />}
      </View>
      <VehicleSheet
        ride={ride}
        isOpen={isVehicleSheetOpen}
        onClose={() => setIsVehicleSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
