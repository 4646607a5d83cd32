import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";
import { QueryFallback } from "@/components/QueryFallback";
import { SectionHeading } from "@/components/SectionHeading";
import { SkeletonList } from "@/components/SkeletonList";

import { RideCard } from "./RideCard";
import { useRecentRides } from "./useRides";

/** The last three rides of the rider, or of one vehicle, with a link to all of them. */
export function RecentRides({ vehicleId }: { vehicleId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rides, query } = useRecentRides(vehicleId);
  const seeAll = {
    label: t("common.seeAll"),
    accessibilityLabel: t("rides.recent.seeAll"),
    onPress: () => navigation.navigate("MyRides", { vehicleId }),
  };

  function renderRides(): ReactElement | ReactElement[] {
    if (rides.length > 0) return rides.map((ride) => <RideCard key={ride.id} ride={ride} />);
    if (query.data) {
      return (
        <EmptyView
          icon="road-variant"
          title={t(vehicleId ? "rides.list.emptyVehicleTitle" : "rides.recent.emptyTitle")}
          message={t(vehicleId ? "rides.list.emptyVehicleMessage" : "rides.list.emptyMessage")}
        />
      );
    }
    return (
      <QueryFallback
        query={query}
        skeleton={<SkeletonList count={3} />}
        errorTitle={t("rides.list.loadFailed")}
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={t("rides.recent.title")}
        action={rides.length > 0 ? seeAll : undefined}
      />
      {renderRides()}
    </>
  );
}
