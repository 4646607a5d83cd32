import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/components/EmptyView";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";

import { RideCard } from "./RideCard";
import { useRideVehicles } from "./useRideVehicles";
import { useRides } from "./useRides";
import { VehicleFilter } from "./VehicleFilter";

export function MyRidesScreen({ initialVehicleId }: { initialVehicleId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  const vehicles = useRideVehicles();
  const { rides, query, refresh } = useRides(vehicleId);

  const filter = (vehicles.length > 1 || vehicleId !== undefined) && (
    <VehicleFilter vehicleId={vehicleId} onChange={setVehicleId} />
  );
  // Without rides, the list shows the error itself.
  const loadFailure = query.isError && !query.isFetchNextPageError && rides.length > 0 && (
    <Notice
      tone="danger"
      title={t("rides.list.loadFailed")}
      message={t("rides.list.partial")}
      action={{
        label: t("common.retry"),
        onPress: () => void refresh(),
        loading: query.isFetching,
      }}
    />
  );

  return (
    <Screen title={t("rides.list.title")} scrollable={false} header={filter}>
      <PagedList
        key={vehicleId}
        query={{ ...query, data: query.data && { pages: [{ items: rides }] } }}
        items={rides}
        keyExtractor={(ride) => ride.id}
        renderItem={(ride) => (
          <RideCard ride={ride} showsVehicle={!vehicleId && vehicles.length > 1} />
        )}
        header={loadFailure}
        errorTitle={t("rides.list.loadFailed")}
        onRefresh={refresh}
        empty={
          <EmptyView
            icon="road-variant"
            title={t(vehicleId ? "rides.list.emptyVehicleTitle" : "rides.list.emptyTitle")}
            message={t(vehicleId ? "rides.list.emptyVehicleMessage" : "rides.list.emptyMessage")}
            action={{
              label: t("rides.list.goHome"),
              onPress: () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
