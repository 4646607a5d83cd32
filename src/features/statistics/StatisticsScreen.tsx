import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";
import { Notice } from "@/components/Notice";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/Skeleton";
import { RideCard } from "@/features/rides/RideCard";
import { rideKeys } from "@/features/rides/rideKeys";
import { VehicleFilter } from "@/features/rides/VehicleFilter";

import { PeriodPicker } from "./PeriodPicker";
import { getPeriod, isInPeriod, PERIOD_KINDS, type Period } from "./periods";
import { RoutesSection } from "./RoutesSection";
import type { Scope } from "./snapshot";
import { TotalsCard } from "./TotalsCard";
import { useStatistics } from "./useStatistics";

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [scope, setScope] = useState<Scope>(() => ({ period: getPeriod("month", new Date()) }));
  const setPeriod = (period: Period): void => setScope({ ...scope, period });

  return (
    <Screen
      title={t("statistics.title")}
      onRefresh={() => queryClient.refetchQueries({ queryKey: rideKeys.all, type: "active" })}
    >
      <SegmentedControl
        accessibilityLabel={t("statistics.period")}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`statistics.kinds.${value}`) }))}
        value={scope.period.kind}
        onChange={(kind) => setPeriod(getPeriod(kind, new Date()))}
      />
      <VehicleFilter
        vehicleId={scope.vehicleId}
        onChange={(vehicleId) => setScope({ ...scope, vehicleId })}
      />
      <PeriodPicker period={scope.period} onChange={setPeriod} />
      <PeriodContent scope={scope} />
    </Screen>
  );
}

function PeriodContent({ scope }: { scope: Scope }): ReactElement {
  const { t } = useTranslation();
  const { statistics, query } = useStatistics(scope);

  if (!statistics || (statistics.isPartial && statistics.rideCount === 0)) {
    const skeleton = [316, 72, 200].map((height) => <Skeleton key={height} height={height} />);
    return (
      <QueryFallback query={query} skeleton={skeleton} errorTitle={t("statistics.loadFailed")} />
    );
  }
  if (statistics.rideCount === 0) return <NoRidesView period={scope.period} />;

  return (
    <>
      {statistics.isPartial && (
        <Notice tone="warning" icon="cloud-off-outline" message={t("statistics.partial")} />
      )}
      <TotalsCard period={scope.period} statistics={statistics} />
      {statistics.longestRide && (
        <>
          <SectionHeading title={t("statistics.longestRide")} />
          <RideCard ride={statistics.longestRide} showsVehicle={!scope.vehicleId} />
        </>
      )}
      <RoutesSection scope={scope} totalRideCount={statistics.rideCount} />
    </>
  );
}

function NoRidesView({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrent = isInPeriod(new Date(), period);
  const homeAction = {
    label: t("rides.list.goHome"),
    onPress: () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
  };

  return (
    <EmptyView
      icon="chart-bar"
      title={t(isCurrent ? "statistics.empty.currentTitle" : "statistics.empty.pastTitle")}
      message={t(isCurrent ? "statistics.empty.currentMessage" : "statistics.empty.pastMessage")}
      action={isCurrent ? homeAction : undefined}
    />
  );
}
